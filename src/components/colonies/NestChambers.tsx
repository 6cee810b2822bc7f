import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FigureBackdrop } from '~/components/ui/FigureView';
import { useScreenWidth } from '~/hooks/useScreenWidth';
import { buildSoilFigure, CHAMBER_FRAMES, getNestTextColors } from '~/lib/figures/nest/nestFigure';
import { SCREEN_GUTTER } from '~/theme/layout';
import { STAGES, type Stage } from '~/types/records';
import type { Season, SkyPhase } from '~/types/time';

import { ChamberButton, MAX_CHAMBER_FONT_SCALE } from './ChamberButton';

export interface ChamberSelection {
  colonyCounts: Record<Stage, number>;
  selectedStage: Stage | null;
  onSelectStage(stage: Stage | null): void;
}

interface NestChambersProps extends ChamberSelection {
  skyPhase: SkyPhase;
  season: Season;
}

export function NestChambers({
  skyPhase,
  season,
  colonyCounts,
  selectedStage,
  onSelectStage,
}: NestChambersProps): ReactNode {
  const figure = useMemo(() => buildSoilFigure(skyPhase, season), [skyPhase, season]);
  const width = useScreenWidth();
  const { fontScale } = useWindowDimensions();
  const scaleX = (width - 2 * SCREEN_GUTTER) / figure.width;
  // scaleY exceeds scaleX on a narrow screen or at a large fontScale, so that each label fits.
  const scaleY = Math.max(scaleX, Math.min(fontScale, MAX_CHAMBER_FONT_SCALE));

  return (
    <View className="-mt-px" style={{ height: figure.height * scaleY }}>
      <FigureBackdrop figure={figure} />
      {STAGES.map((stage, index) => {
        const frame = CHAMBER_FRAMES[index];
        return (
          <ChamberButton
            key={stage}
            stage={stage}
            colonyCount={colonyCounts[stage]}
            isSelected={stage === selectedStage}
            textColor={getNestTextColors(skyPhase).chamber}
            onPress={() => onSelectStage(stage === selectedStage ? null : stage)}
            frame={{
              left: frame.x * scaleX,
              top: frame.y * scaleY,
              width: frame.width * scaleX,
              height: frame.height * scaleY,
            }}
          />
        );
      })}
    </View>
  );
}
