import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';

import { FADE_IN } from '~/components/ui/animations';
import { AppText } from '~/components/ui/AppText';
import { BottomPanel } from '~/components/ui/BottomPanel';
import { Caption } from '~/components/ui/Caption';
import { NumberDisc } from '~/components/ui/NumberDisc';
import { RoundButton } from '~/components/ui/RoundButton';
import { useLayerTapGuard } from '~/components/ui/TapGuard';
import { useServices } from '~/hooks/useServices';
import { t } from '~/i18n';
import type { AnatomyPart } from '~/types/anatomy';

const TEXT_FIELDS = ['description', 'function'] as const;
/** Fits three lines of each field. */
const MIN_PANEL_HEIGHT = 262;

interface PartPanelProps {
  parts: AnatomyPart[];
  part: AnatomyPart;
  /** Null closes the panel. */
  onChange(part: AnatomyPart | null): void;
}

/** A non-modal bottom sheet. It is laid out below the plate, which still receives touches. */
export function PartPanel({ parts, part, onChange }: PartPanelProps): ReactNode {
  const { inputService } = useServices();
  const isMotionReduced = useReducedMotion();

  useLayerTapGuard();
  useFocusEffect(
    useCallback(
      () => inputService.interceptBackButton(() => onChange(null)),
      [inputService, onChange],
    ),
  );

  function selectNeighbor(offset: number): void {
    onChange(parts[(parts.indexOf(part) + offset + parts.length) % parts.length]);
  }

  return (
    <Animated.View entering={isMotionReduced ? FADE_IN : FadeInDown}>
      <BottomPanel
        title={part.name}
        minHeight={MIN_PANEL_HEIGHT}
        badge={<NumberDisc number={part.number} tone="primary" />}
        onClose={() => onChange(null)}
        actions={
          <>
            <RoundButton
              icon="chevron-back"
              label={t('anatomy.previous')}
              onPress={() => selectNeighbor(-1)}
            />
            <RoundButton
              icon="chevron-forward"
              label={t('anatomy.next')}
              onPress={() => selectNeighbor(1)}
            />
          </>
        }
      >
        {TEXT_FIELDS.map((field) => (
          <View key={field} accessible className="gap-1">
            <Caption>{t(`anatomy.${field}`)}</Caption>
            <AppText>{part[field]}</AppText>
          </View>
        ))}
      </BottomPanel>
    </Animated.View>
  );
}
