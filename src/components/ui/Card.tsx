import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from './Caption';

// iOS captures a bordered view correctly only with one radius, a uniform border and hidden overflow.
export const CARD_CLASSES = 'overflow-hidden rounded-2xl border border-border bg-surface';

interface CardProps {
  title?: string;
  className?: string;
  children: ReactNode;
}

export function Card({ title, className = '', children }: CardProps): ReactNode {
  return (
    <View className={`gap-2 p-[15px] ${CARD_CLASSES} ${className}`}>
      {title !== undefined && <Caption>{title}</Caption>}
      {children}
    </View>
  );
}
