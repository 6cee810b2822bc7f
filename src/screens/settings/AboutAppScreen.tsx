import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { StackScreen } from '~/components/ui/Screen';
import { ScrollBody } from '~/components/ui/ScrollBody';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { useServices } from '~/hooks/useServices';
import { t } from '~/i18n';

import markImage from '../../../assets/images/identity/splash.png';

export function AboutAppScreen(): ReactNode {
  const { appVersion } = useServices();
  return (
    <StackScreen title={t('about.title')}>
      <ScrollBody>
        <View accessible className="items-center gap-1 pb-1">
          <Image source={markImage} style={{ width: 150, height: 150, marginVertical: -20 }} />
          <AppText variant="screenTitle">{t('common.appName')}</AppText>
          <SecondaryText>{t('about.version', { version: appVersion })}</SecondaryText>
          <AppText className="text-center">{t('about.tagline')}</AppText>
        </View>
        <Card title={t('about.privacy.title')}>
          <AppText>{t('about.privacy.storage')}</AppText>
          <AppText>{t('about.privacy.usage')}</AppText>
        </Card>
        <Card title={t('about.content.title')}>
          <AppText>{t('about.content.authorship')}</AppText>
          <AppText>{t('about.content.names')}</AppText>
          <AppText>{t('about.content.figures')}</AppText>
          <AppText>{t('about.content.estimates')}</AppText>
        </Card>
      </ScrollBody>
    </StackScreen>
  );
}
