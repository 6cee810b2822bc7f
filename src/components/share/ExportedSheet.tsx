import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SheetView, type SheetViewProps } from '~/components/sheet/SheetView';
import { FontScalingContext } from '~/components/ui/AppText';
import { IMAGE_WIDTH } from '~/lib/sheet/figureOptions';

/** The sheet as the image shows it: opaque, at a fixed width and text size. */
export function ExportedSheet({ model, layout }: SheetViewProps): ReactNode {
  return (
    <FontScalingContext value={false}>
      <View testID="exported-sheet" className="bg-background p-4" style={{ width: IMAGE_WIDTH }}>
        <SheetView model={model} layout={layout} />
      </View>
    </FontScalingContext>
  );
}
