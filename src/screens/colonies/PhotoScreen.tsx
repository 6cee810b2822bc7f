import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackScreen } from '~/components/ui/Screen';
import { ThemeScope } from '~/components/ui/ThemeScope';
import { ZoomView } from '~/components/ui/ZoomView';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useZoom } from '~/hooks/useZoom';
import { t } from '~/i18n';
import type { StackScreenProps } from '~/navigation/routes';

export function PhotoScreen({ route }: StackScreenProps<'Photo'>): ReactNode {
  const uri = 'uri' in route.params ? route.params.uri : undefined;
  const { bottom } = useSafeAreaInsets();
  const { width, height, onLayout } = useLayoutSize();
  const zoom = useZoom(width, height, null);

  return (
    <ThemeScope scheme="dark" className="flex-1">
      <StatusBar style="light" />
      <StackScreen>
        <View className="flex-1" onLayout={onLayout}>
          <ZoomView zoom={zoom}>
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={t('journal.type.photo')}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              style={{ flex: 1 }}
            />
          </ZoomView>
        </View>
        <View style={{ height: bottom }} />
      </StackScreen>
    </ThemeScope>
  );
}
