import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AxisLabel } from '~/components/ui/AxisLabel';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { t } from '~/i18n';
import { MIN_TOUCH_TARGET } from '~/theme/layout';

import { PinnedView, type PartPin } from './PinnedView';

interface PartMarkerProps {
  pin: PartPin;
  isSelected: boolean;
  onPress(): void;
}

export function PartMarker({ pin, isSelected, onPress }: PartMarkerProps): ReactNode {
  const { part } = pin;
  const colors = isSelected ? 'border-surface bg-accent' : 'border-onIllustration bg-surface';
  return (
    <PinnedView pin={pin} center={{ x: part.markerX, y: part.markerY }} size={MIN_TOUCH_TARGET}>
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
