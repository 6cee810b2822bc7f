import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScrollBodyProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** The scrolling content of a stack screen that has no bottom bar. */
export function ScrollBody({ ref, children }: ScrollBodyProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView ref={ref} contentContainerStyle={{ paddingBottom: bottom }}>
      <View className="gap-4 px-4 pb-6 pt-1">{children}</View>
    </ScrollView>
  );
}
