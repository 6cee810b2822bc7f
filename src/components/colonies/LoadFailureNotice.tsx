import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { hasUnreadableKeys } from '~/db/storage';
import { useServices } from '~/hooks/useServices';
import { useRepository, useStorageStatus } from '~/hooks/useStores';
import { t } from '~/i18n';
import { showToast } from '~/services/feedback';

function UnreadableNotice(): ReactNode {
  const { loadStores, storageStatusStore } = useRepository();

  async function retryLoad(): Promise<void> {
    await loadStores();
    if (hasUnreadableKeys(storageStatusStore.getState())) {
      showToast('error', t('errors.loadRetryFailed'));
    }
  }

  return (
    <View className="mb-2.5">
      <Notice tone="danger" title={t('errors.loadTitle')} detail={t('errors.loadDetail')}>
        <Button label={t('common.retry')} onPress={retryLoad} />
      </Notice>
    </View>
  );
}

function QuarantineNotice(): ReactNode {
  const { cloudStore } = useServices();
  const [isClosed, setIsClosed] = useState(false);
  if (isClosed) return null;

  const sentences = [t('backup.damagedDetail'), cloudStore && t('backup.damagedRestore')];
  return (
    <View className="mb-2.5">
      <Notice
        tone="warning"
        title={t('backup.damagedTitle')}
        detail={sentences.filter(Boolean).join(' ')}
      >
        <Button label={t('common.close')} onPress={() => setIsClosed(true)} />
      </Notice>
    </View>
  );
}

/** Shows only while a stored value is unreadable, or after a corrupt one was quarantined. */
export function LoadFailureNotice(): ReactNode {
  const isUnreadable = useStorageStatus(hasUnreadableKeys);
  const hasQuarantinedValue = useStorageStatus((status) => status.hasQuarantinedValue);
  if (isUnreadable) return <UnreadableNotice />;
  return hasQuarantinedValue && <QuarantineNotice />;
}
