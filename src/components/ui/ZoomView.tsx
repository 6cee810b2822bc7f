import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Zoom } from '~/hooks/useZoom';
import { t } from '~/i18n';

import { RoundButton } from './RoundButton';

/** Fills its parent, whose size is the one given to `useZoom`. */
export function ZoomView({ zoom, children }: { zoom: Zoom; children: ReactNode }): ReactNode {
  const { transform, gesture } = zoom;
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View
          testID="zoomed-content"
          style={[{ flex: 1, transformOrigin: 'top left' }, zoomStyle]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

export function ZoomButtons({ zoom }: { zoom: Zoom }): ReactNode {
  return (
    <>
      <RoundButton
        icon="remove"
        label={t('common.zoomOut')}
        isDisabled={zoom.level === 'min'}
        onPress={zoom.zoomOut}
      />
      <RoundButton
        icon="add"
        label={t('common.zoomIn')}
        isDisabled={zoom.level === 'max'}
        onPress={zoom.zoomIn}
      />
    </>
  );
}
