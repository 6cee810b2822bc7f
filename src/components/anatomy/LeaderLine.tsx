import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PinnedView, type PartPin } from './PinnedView';

const DOT_SIZE = 5;
const RING_SIZE = 16;

const styles = StyleSheet.create({ overlay: { justifyContent: 'center', pointerEvents: 'none' } });

/** Joins a marker to a dot on its part, or to a ring that leaves the selected part visible. */
export function LeaderLine({ pin, isSelected }: { pin: PartPin; isSelected: boolean }): ReactNode {
  const { x, y, markerX, markerY } = pin.part;
  const length = pin.plateSize * Math.hypot(markerX - x, markerY - y);
  const midpoint = { x: (x + markerX) / 2, y: (y + markerY) / 2 };
  const endClasses = isSelected
    ? 'border-2 border-surface'
    : 'border-[0.5px] border-onIllustration bg-surface';

  return (
    <>
      <PinnedView pin={pin} center={midpoint} size={length} style={styles.overlay}>
        <View
          className={isSelected ? 'h-0.5 bg-accent' : 'h-px bg-onIllustration'}
          style={{ transform: [{ rotate: `${Math.atan2(markerY - y, markerX - x)}rad` }] }}
        />
      </PinnedView>
      <PinnedView
        pin={pin}
        center={pin.part}
        size={isSelected ? RING_SIZE : DOT_SIZE}
        style={styles.overlay}
      >
        <View className={`flex-1 rounded-full ${endClasses}`} />
      </PinnedView>
    </>
  );
}
