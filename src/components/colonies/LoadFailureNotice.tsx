import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { hasUnreadableKeys } from '~/db/storage';
import { useRepository, useStorageStatus } from '~/hooks/useStores';
import { t } from '~/i18n';
import { showToast } from '~/services/feedback';

/** Shows only while a stored value is unreadable. */
export function LoadFailureNotice(): ReactNode {
  const { loadStores, storageStatusStore } = useRepository();
  const hasFailure = useStorageStatus(hasUnreadableKeys);
  if (!hasFailure) return null;

  async function retryLoad(): Promise<void> {
    await loadStores();
    if (hasUnreadableKeys(storageStatusStore.getState()))
      showToast('error', t('errors.loadRetryFailed'));
  }

  return (
    <View className="mb-2.5">
      <Notice tone="danger" title={t('errors.loadTitle')} detail={t('errors.loadDetail')}>
        <Button label={t('common.retry')} onPress={retryLoad} />
      </Notice>
    </View>
  );
}
