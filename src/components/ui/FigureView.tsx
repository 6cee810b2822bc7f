import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Figure } from '~/lib/figures/figure';

/** Stretches `figure` over its parent, behind the parent's other children. */
export function FigureBackdrop({ figure }: { figure: Figure }): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <SvgXml xml={figure.svg} width="100%" height="100%" preserveAspectRatio="none" />
    </View>
  );
}

/** Shows `figure` at its parent's width. */
export function FigureView({ figure }: { figure: Figure }): ReactNode {
  return (
    <View className="w-full" style={{ aspectRatio: figure.width / figure.height }}>
      <FigureBackdrop figure={figure} />
    </View>
  );
}
