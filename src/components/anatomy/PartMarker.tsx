import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AxisLabel } from '~/components/ui/AxisLabel';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { t } from '~/i18n';
import { MIN_TOUCH_TARGET } from '~/theme/layout';

import type { PartOverlayProps } from './LeaderLine';
import { PinnedView } from './PinnedView';

export function PartMarker({
  part,
  plateSize,
  transform,
  isSelected,
  onPress,
}: PartOverlayProps & { onPress(): void }): ReactNode {
  const colors = isSelected ? 'border-surface bg-accent' : 'border-onIllustration bg-surface';
  return (
    <PinnedView
      x={part.markerX * plateSize}
      y={part.markerY * plateSize}
      size={MIN_TOUCH_TARGET}
      transform={transform}
    >
      <TouchTarget
        label={t('anatomy.marker', { number: part.number, name: part.name.toLowerCase() })}
        isSelected={isSelected}
        onPress={onPress}
        className="items-center justify-center"
      >
        <View className={`size-7 items-center justify-center rounded-full border ${colors}`}>
          <AxisLabel variant="secondaryLabel" color={isSelected ? 'onAccent' : 'text'}>
            {part.number}
          </AxisLabel>
        </View>
      </TouchTarget>
    </PinnedView>
  );
}
