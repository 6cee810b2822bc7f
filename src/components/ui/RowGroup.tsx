import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from './Caption';
import { CARD_CLASSES } from './Card';
import { DividedList } from './Divider';
import { SecondaryText } from './SecondaryText';

interface RowGroupProps {
  title: string;
  footer?: string;
  children: ReactNode;
}

export function RowGroup({ title, footer, children }: RowGroupProps): ReactNode {
  return (
    <View className="gap-2">
      <Caption className="px-1">{title}</Caption>
      <View className={CARD_CLASSES}>
        <DividedList>{children}</DividedList>
      </View>
      {footer !== undefined && <SecondaryText className="px-1">{footer}</SecondaryText>}
    </View>
  );
}
