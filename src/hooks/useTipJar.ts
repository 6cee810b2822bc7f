import { useEffect, useState } from 'react';

import { t } from '~/i18n';
import { showToast, type ToastType } from '~/services/feedback';
import type { PurchaseResult, TipStore, TipTier, TipTierId } from '~/types/tips';

import { useExclusiveTask } from './useExclusiveTask';
import { useServices } from './useServices';

const RESULT_TOAST_TYPES: Record<PurchaseResult, ToastType> = {
  ok: 'success',
  cancelled: 'info',
  pending: 'info',
  failed: 'error',
};

interface TipJar {
  tiers: TipTier[] | 'loading' | 'failed';
  purchasingTierId: TipTierId | null;
  reloadTiers(): void;
  purchaseTip(tierId: TipTierId): Promise<void>;
}

export function useTipJar(tipStore: TipStore): TipJar {
  const { analytics, logger } = useServices();
  const [tiers, setTiers] = useState<TipJar['tiers']>('loading');
  const [purchasingTierId, setPurchasingTierId] = useState<TipTierId | null>(null);
  const { runTask } = useExclusiveTask();

  useEffect(() => {
    if (tiers !== 'loading') return;
    tipStore.getTiers().then(setTiers, (error: unknown) => {
      logger.logError('loadTipTiers', error);
      setTiers('failed');
    });
  }, [tiers, tipStore, logger]);

  async function purchaseTip(tierId: TipTierId): Promise<void> {
    setPurchasingTierId(tierId);
    const result = await tipStore.purchase(tierId);
    setPurchasingTierId(null);
    if (result === 'ok') analytics.track('tip_purchased');
    showToast(RESULT_TOAST_TYPES[result], t(`tips.result.${result}`));
  }

  return {
    tiers,
    purchasingTierId,
    reloadTiers: () => setTiers('loading'),
    purchaseTip: (tierId) => runTask(() => purchaseTip(tierId)),
  };
}
