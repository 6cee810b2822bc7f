import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SecondaryText } from '~/components/ui/SecondaryText';
import { ZoomButtons, ZoomView } from '~/components/ui/ZoomView';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useZoom } from '~/hooks/useZoom';

const VIEWPORT_FRACTION = 0.95;

interface ZoomablePreviewProps {
  /** The accessibility label. */
  label: string;
  caption: string;
  /** The layout width of `children`, whose height is measured. */
  contentWidth: number;
  children: ReactNode;
}

/** Scales `children` to fit the viewport. Gestures and buttons zoom in from that scale. */
export function ZoomablePreview({
  label,
  caption,
  contentWidth,
  children,
}: ZoomablePreviewProps): ReactNode {
  const viewport = useLayoutSize();
  const content = useLayoutSize();
  const zoom = useZoom(viewport.width, viewport.height, null);
  const fitScale =
    content.height === 0
      ? 0
      : Math.min(viewport.width / contentWidth, viewport.height / content.height);

  return (
    <View className="grow gap-1">
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={viewport.onLayout}
        className="min-h-40 grow overflow-hidden rounded-2xl bg-border"
      >
        <ZoomView zoom={zoom}>
          <View
            onLayout={content.onLayout}
            style={{
              position: 'absolute',
              left: (viewport.width - contentWidth) / 2,
              top: (viewport.height - content.height) / 2,
              width: contentWidth,
              transform: [{ scale: VIEWPORT_FRACTION * fitScale }],
            }}
          >
            {children}
          </View>
        </ZoomView>
      </View>
      <View className="-mr-1 flex-row items-center pl-1">
        <SecondaryText className="flex-1 pr-1">{caption}</SecondaryText>
        <ZoomButtons zoom={zoom} />
      </View>
    </View>
  );
}
