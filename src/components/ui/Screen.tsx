import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '~/i18n';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { SecondaryText } from './SecondaryText';

/** The header does not scroll, so a larger scale would leave the content too little height. */
export const MAX_HEADER_FONT_SCALE = 1.5;

interface ScreenProps {
  title?: string;
  /** Shown at the end of the header. */
  accessory?: ReactNode;
  children: ReactNode;
}

function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      {children}
    </View>
  );
}

export function TabScreen({ title, accessory, children }: ScreenProps): ReactNode {
  return (
    <ScreenFrame>
      <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-1.5">
        <AppText role="heading" variant="screenTitle" className="py-1.5">
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </ScreenFrame>
  );
}

export function StackScreen({
  title,
  subtitle,
  accessory,
  children,
}: ScreenProps & { subtitle?: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <View className="flex-row items-center px-3 py-1.5">
        <RoundButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        <View className="flex-1 px-1.5">
          {title !== undefined && (
            <AppText
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              numberOfLines={2}
            >
              {title}
            </AppText>
          )}
          {subtitle !== undefined && (
            <SecondaryText maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} numberOfLines={1}>
              {subtitle}
            </SecondaryText>
          )}
        </View>
        {accessory}
      </View>
      {children}
    </ScreenFrame>
  );
}
