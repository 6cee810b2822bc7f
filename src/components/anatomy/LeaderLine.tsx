import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { usePalette } from '~/hooks/useTheme';
import type { ZoomTransform } from '~/lib/zoom/zoomTransform';
import type { AnatomyPart } from '~/types/anatomy';

import { PinnedView } from './PinnedView';

const DOT_SIZE = 5;
const RING_SIZE = 16;

export interface PartOverlayProps {
  part: AnatomyPart;
  plateSize: number;
  transform: SharedValue<ZoomTransform>;
  isSelected: boolean;
}

/** Joins a marker to a dot on its part. It is a view, because an SVG line would blur when zoomed. */
export function LeaderLine({
  part,
  plateSize,
  transform,
  isSelected,
}: PartOverlayProps): ReactNode {
  const palette = usePalette();
  const color = isSelected ? palette.accent : palette.onIllustration;
  const thickness = isSelected ? 2 : 1;
  const length = plateSize * Math.hypot(part.markerX - part.x, part.markerY - part.y);
  const rotate = `${Math.atan2(part.markerY - part.y, part.markerX - part.x)}rad`;

  const thicknessStyle = useAnimatedStyle(() => ({
    transform: [{ rotate }, { scaleY: 1 / transform.get().scale }],
  }));
  const lineStyle = {
    left: (plateSize * (part.x + part.markerX) - length) / 2,
    top: (plateSize * (part.y + part.markerY) - thickness) / 2,
    width: length,
    height: thickness,
    backgroundColor: color,
  };

  return (
    <>
      <Animated.View style={[styles.line, lineStyle, thicknessStyle]} />
      <PinnedView
        x={part.x * plateSize}
        y={part.y * plateSize}
        size={isSelected ? RING_SIZE : DOT_SIZE}
        transform={transform}
        style={[
          styles.dot,
          // A ring leaves the selected part visible.
          isSelected
            ? { borderColor: palette.surface, borderWidth: 2 }
            : { borderColor: color, borderWidth: 0.5, backgroundColor: palette.surface },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', pointerEvents: 'none' },
  dot: { borderRadius: RING_SIZE / 2, pointerEvents: 'none' },
});
