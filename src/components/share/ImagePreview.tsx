import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { SheetViewProps } from '~/components/sheet/SheetView';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useScreenWidth } from '~/hooks/useScreenWidth';
import { t } from '~/i18n';
import { IMAGE_WIDTH } from '~/lib/sheet/figureOptions';

import { ExportedSheet } from './ExportedSheet';

const SCREEN_WIDTH_FRACTION = 0.74;

export function ImagePreview({ model, layout }: SheetViewProps): ReactNode {
  const screenWidth = useScreenWidth();
  const { height, onLayout } = useLayoutSize();
  const scale = Math.min(1, (SCREEN_WIDTH_FRACTION * screenWidth) / IMAGE_WIDTH);

  return (
    <ScrollView contentContainerClassName="items-center py-4">
      <View
        accessible
        role="img"
        aria-label={t('share.imagePreview')}
        className="overflow-hidden rounded-md"
        style={{ width: scale * IMAGE_WIDTH, height: scale * height }}
      >
        <View
          onLayout={onLayout}
          style={{ position: 'absolute', transformOrigin: 'top left', transform: [{ scale }] }}
        >
          <ExportedSheet model={model} layout={layout} />
        </View>
      </View>
    </ScrollView>
  );
}
