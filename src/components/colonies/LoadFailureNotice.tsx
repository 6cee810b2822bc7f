import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { useServices } from '~/hooks/useServices';
import { t } from '~/i18n';
import { loadStores } from '~/stores/loadStores';
import { usePersistenceStore } from '~/stores/persistence';

/** Shows only while a stored value is unreadable. */
export function LoadFailureNotice(): ReactNode {
  const { photoService } = useServices();
  const hasFailure = usePersistenceStore((state) => state.unreadableKeys.length > 0);
  if (!hasFailure) return null;
  return (
    <View className="mb-2.5">
      <Notice tone="danger" title={t('errors.loadTitle')} detail={t('errors.loadDetail')}>
        <Button label={t('common.retry')} onPress={() => loadStores(photoService)} />
      </Notice>
    </View>
  );
}
