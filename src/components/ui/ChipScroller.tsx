import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** Rows of chips that span the screen's width, and scroll sideways where they do not fit. */
export function ChipScroller({ rows }: { rows: ReactNode[] }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      <View className="px-4">
        {rows.map((chips, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-[5px]">
            {chips}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
