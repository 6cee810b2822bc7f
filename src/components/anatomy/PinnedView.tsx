import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { ZoomTransform } from '~/lib/zoom/zoomTransform';
import type { AnatomyPart } from '~/types/anatomy';
import type { Point } from '~/types/geometry';

export interface PartPin {
  part: AnatomyPart;
  plateSize: number;
  transform: SharedValue<ZoomTransform>;
}

interface PinnedViewProps {
  pin: PartPin;
  /** On the unzoomed plate, from 0 to 1. */
  center: Point;
  size: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A square that keeps its size, and its distance from its part, while the plate zooms. */
export function PinnedView({ pin, center, size, style, children }: PinnedViewProps): ReactNode {
  const { part, plateSize, transform } = pin;
  const distanceX = (part.x - center.x) * plateSize;
  const distanceY = (part.y - center.y) * plateSize;

  const inverseZoomStyle = useAnimatedStyle(() => {
    const scale = 1 / transform.get().scale;
    return {
      transform: [
        { translateX: distanceX * (1 - scale) },
        { translateY: distanceY * (1 - scale) },
        { scale },
      ],
    };
  });
  const frame = {
    left: center.x * plateSize - size / 2,
    top: center.y * plateSize - size / 2,
    width: size,
    height: size,
  };

  return (
    <Animated.View style={[{ position: 'absolute' }, frame, style, inverseZoomStyle]}>
      {children}
    </Animated.View>
  );
}
