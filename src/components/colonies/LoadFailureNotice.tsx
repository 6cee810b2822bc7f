import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { useServices } from '~/hooks/useServices';
import { t } from '~/i18n';
import { showToast } from '~/services/feedback';
import { loadStores } from '~/stores/loadStores';
import { hasUnreadableKeys, usePersistenceStore } from '~/stores/persistence';

/** Shows only while a stored value is unreadable. */
export function LoadFailureNotice(): ReactNode {
  const { photoService } = useServices();
  const hasFailure = usePersistenceStore(hasUnreadableKeys);
  if (!hasFailure) return null;

  async function retryLoad(): Promise<void> {
    await loadStores(photoService);
    if (hasUnreadableKeys(usePersistenceStore.getState()))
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
