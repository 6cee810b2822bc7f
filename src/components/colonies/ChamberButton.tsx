import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { FigureBackdrop } from '~/components/ui/FigureView';
import { TouchTarget } from '~/components/ui/TouchTarget';
import { t } from '~/i18n';
import { buildSelectedChamberFigure } from '~/lib/figures/nest/nestFigure';
import { PALETTES } from '~/theme/colors';
import { STAGES, type Stage } from '~/types/records';

/** The longest stage name still fits a chamber's width on a 320 pt screen. */
export const MAX_CHAMBER_FONT_SCALE = 1.3;

// The nest's colors depend on `skyPhase`, not on the color scheme.
const { accent, onAccent } = PALETTES.light;

interface ChamberButtonProps {
  stage: Stage;
  colonyCount: number;
  isSelected: boolean;
  textColor: string;
  frame: ViewStyle;
  onPress(): void;
}

export function ChamberButton({
  stage,
  colonyCount,
  isSelected,
  textColor,
  frame,
  onPress,
}: ChamberButtonProps): ReactNode {
  const stageName = t(`colonies.stage.${stage}`);
  const colonies = t('colonies.total', { count: colonyCount });
  const color = isSelected ? onAccent : textColor;

  return (
    <TouchTarget
      label={t('nest.chamber', { stage: stageName, colonies })}
      isSelected={isSelected}
      onPress={onPress}
      className="absolute items-center justify-center pb-2"
      style={frame}
    >
      {isSelected && (
        <FigureBackdrop
          figure={buildSelectedChamberFigure(STAGES.indexOf(stage), accent, onAccent)}
        />
      )}
      <AppText
        variant="value"
        maxFontSizeMultiplier={MAX_CHAMBER_FONT_SCALE}
        style={{ color, lineHeight: 25 }}
      >
        {colonyCount}
      </AppText>
      <AppText
        variant="badge"
        maxFontSizeMultiplier={MAX_CHAMBER_FONT_SCALE}
        style={{ color, fontSize: 12 }}
      >
        {stageName}
      </AppText>
    </TouchTarget>
  );
}
