import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

interface IllustrationProps {
  /** A bundled image with a transparent background. */
  source: number;
  className: string;
  style?: StyleProp<ViewStyle>;
}

export function Illustration({ source, className, style }: IllustrationProps): ReactNode {
  return (
    <View className={`overflow-hidden bg-illustrationBackground ${className}`} style={style}>
      <Image source={source} accessible={false} contentFit="contain" style={{ flex: 1 }} />
    </View>
  );
}
