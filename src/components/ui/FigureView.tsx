import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Figure } from '~/lib/figures/figure';

interface FigureBackdropProps {
  figure: Figure;
  /** `fill` stretches the figure; `contain` centers it at its own aspect ratio. */
  fit?: 'fill' | 'contain';
}

/** Draws `figure` over its parent's whole area, behind the parent's other children. */
export function FigureBackdrop({ figure, fit = 'fill' }: FigureBackdropProps): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <SvgXml
        xml={figure.svg}
        width="100%"
        height="100%"
        preserveAspectRatio={fit === 'fill' ? 'none' : 'xMidYMid meet'}
      />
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
