import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '~/components/ui/Card';

/** In a column with spare height, the card grows and spaces its children evenly. */
export function SheetCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card title={title} className="grow">
      <View className="grow justify-evenly gap-2">{children}</View>
    </Card>
  );
}
