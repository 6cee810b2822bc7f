import { applyTimeout } from '~/lib/async/applyTimeout';
import {
  TIP_TIER_IDS,
  type PurchaseResult,
  type TipStore,
  type TipTier,
  type TipTierId,
} from '~/types/tips';

import type { Logger } from './services';

const PRICE_TIMEOUT_MS = 15_000;

type StoreKitResult = 'success' | 'userCancelled' | 'pending' | 'unknown';

/** The functions of modules/tip-store/ios/TipStoreModule.swift. */
export interface NativeTipStore {
  /** Resolves in no particular order, without the ids that the App Store does not offer. */
  getProducts(productIds: string[]): Promise<{ id: string; displayPrice: string }[]>;
  purchaseProduct(productId: string): Promise<StoreKitResult>;
}

const PURCHASE_RESULTS: Record<StoreKitResult, PurchaseResult> = {
  success: 'ok',
  userCancelled: 'cancelled',
  pending: 'pending',
  unknown: 'failed',
};

/** The id of the tier's consumable product in App Store Connect. */
function getProductId(tierId: TipTierId): string {
  return `app.nanitic.mobile.tip.${tierId}`;
}

export function createStoreKitTipStore(nativeStore: NativeTipStore, logger: Logger): TipStore {
  async function getTiers(): Promise<TipTier[]> {
    const productIds = TIP_TIER_IDS.map(getProductId);
    const products = await applyTimeout(nativeStore.getProducts(productIds), PRICE_TIMEOUT_MS);
    const tiers = TIP_TIER_IDS.flatMap((tierId) => {
      const product = products.find(({ id }) => id === getProductId(tierId));
      return product ? [{ id: tierId, displayPrice: product.displayPrice }] : [];
    });
    if (tiers.length === 0) {
      throw new Error(`the App Store offers none of productIds (${productIds.join(', ')})`);
    }
    return tiers;
  }

  async function purchase(tierId: TipTierId): Promise<PurchaseResult> {
    try {
      return PURCHASE_RESULTS[await nativeStore.purchaseProduct(getProductId(tierId))];
    } catch (error) {
      logger.logError('purchaseTip', error);
      return 'failed';
    }
  }

  return { getTiers, purchase };
}
