import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

interface IllustrationProps {
  /** A bundled image with a transparent background. */
  source: number;
  /** Omitted for a decorative picture. */
  label?: string;
  className: string;
  style?: StyleProp<ViewStyle>;
}

export function Illustration({ source, label, className, style }: IllustrationProps): ReactNode {
  return (
    <View className={`overflow-hidden bg-illustrationBackground ${className}`} style={style}>
      <Image
        source={source}
        accessible={label !== undefined}
        accessibilityLabel={label}
        contentFit="contain"
        style={{ flex: 1 }}
      />
    </View>
  );
}
