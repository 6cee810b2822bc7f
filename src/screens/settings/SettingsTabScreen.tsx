import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { BackupGroup } from '~/components/settings/BackupGroup';
import { DisplayGroup } from '~/components/settings/DisplayGroup';
import { TipJarGroup } from '~/components/settings/TipJarGroup';
import { GroupRow } from '~/components/ui/GroupRow';
import { Icon } from '~/components/ui/Icon';
import { RowGroup } from '~/components/ui/RowGroup';
import { TabScreen } from '~/components/ui/Screen';
import { useServices } from '~/hooks/useServices';
import { t } from '~/i18n';
import { useStackNavigation } from '~/navigation/routes';

export function SettingsTabScreen(): ReactNode {
  const { appVersion } = useServices();
  const navigation = useStackNavigation();
  const chevron = <Icon name="chevron-forward" color="textSecondary" size={16} />;

  return (
    <TabScreen title={t('tabs.Settings')}>
      <ScrollView contentContainerClassName="gap-6 px-4 pb-6 pt-1">
        <DisplayGroup />
        <BackupGroup />
        <TipJarGroup />
        <RowGroup title={t('about.title')} footer={t('about.version', { version: appVersion })}>
          <GroupRow
            icon="information-circle-outline"
            title={t('about.open')}
            detail={t('about.openDetail')}
            accessory={chevron}
            action={{ label: t('about.open'), onPress: () => navigation.navigate('About') }}
          />
          <GroupRow
            icon="document-text-outline"
            title={t('about.licenses')}
            detail={t('about.licensesDetail')}
            accessory={chevron}
            action={{ label: t('about.licenses'), onPress: () => navigation.navigate('Licenses') }}
          />
        </RowGroup>
      </ScrollView>
    </TabScreen>
  );
}
