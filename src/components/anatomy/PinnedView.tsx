import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Point, ZoomTransform } from '~/lib/zoom/zoomTransform';

interface PinnedViewProps extends Point {
  size: number;
  transform: SharedValue<ZoomTransform>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A square centered on a point of the plate, which keeps its size while the plate zooms. */
export function PinnedView({ x, y, size, transform, style, children }: PinnedViewProps): ReactNode {
  const sizeStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 / transform.get().scale }] }));
  const frame = { left: x - size / 2, top: y - size / 2, width: size, height: size };
  return (
    <Animated.View style={[{ position: 'absolute' }, frame, style, sizeStyle]}>
      {children}
    </Animated.View>
  );
}
