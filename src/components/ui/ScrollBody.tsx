import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The scrolling content of a stack screen that has no bottom bar. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
      <View className="gap-4 px-4 pb-6 pt-1">{children}</View>
    </ScrollView>
  );
}
