import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useToastClearance } from '~/hooks/useToastClearance';

/** A screen's main actions, above the bottom safe area inset. Toasts are positioned above it. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { height, onLayout } = useLayoutSize();
  useToastClearance(height);
  return (
    <View
      className="border-t border-border bg-surface"
      style={{ paddingBottom: bottom }}
      onLayout={onLayout}
    >
      <View className="flex-row flex-wrap gap-2.5 px-4 py-2.5">{children}</View>
    </View>
  );
}
