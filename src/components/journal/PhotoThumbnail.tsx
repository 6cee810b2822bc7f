import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

export function PhotoThumbnail({ uri, style }: { uri: string; style: ViewStyle }): ReactNode {
  return (
    <View className="overflow-hidden rounded-xl bg-surfaceSecondary" style={style}>
      {/* A disk cache would keep a copy of the photo after the user deletes it. */}
      <Image testID="photo" source={{ uri }} cachePolicy="memory" style={{ flex: 1 }} />
    </View>
  );
}
