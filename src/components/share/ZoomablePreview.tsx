import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '~/components/ui/RoundButton';
import { SecondaryText } from '~/components/ui/SecondaryText';
import { ZoomView } from '~/components/ui/ZoomView';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useZoom } from '~/hooks/useZoom';
import { t } from '~/i18n';

const VIEWPORT_FRACTION = 0.95;

interface ZoomablePreviewProps {
  /** What a screen reader says. */
  label: string;
  caption: string;
  /** The layout width of `children`, whose height is measured. */
  contentWidth: number;
  children: ReactNode;
}

/** Scales `children` to fit the available space, from where gestures and buttons zoom in. */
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
        <RoundButton
          icon="remove"
          label={t('share.zoomOut')}
          isDisabled={zoom.level === 'min'}
          onPress={zoom.zoomOut}
        />
        <RoundButton
          icon="add"
          label={t('share.zoomIn')}
          isDisabled={zoom.level === 'max'}
          onPress={zoom.zoomIn}
        />
      </View>
    </View>
  );
}
