import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { FigureView } from '~/components/ui/FigureView';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { t } from '~/i18n';
import { buildSurfaceFigure, getNestTextColors } from '~/lib/figures/nest/nestFigure';
import { SKY_COLORS } from '~/theme/nestColors';
import type { Season, SkyPhase } from '~/types/time';

interface NestSurfaceProps {
  skyPhase: SkyPhase;
  season: Season;
  time: string;
}

export function NestSurface({ skyPhase, season, time }: NestSurfaceProps): ReactNode {
  const figure = useMemo(() => buildSurfaceFigure(skyPhase, season), [skyPhase, season]);
  const isLargeText = useIsLargeText();
  const textStyle = { color: getNestTextColors(skyPhase).sky };

  // Large text does not fit in the drawing's sky, so it extends the sky upward instead.
  return (
    <View style={{ backgroundColor: SKY_COLORS[skyPhase].zenith }}>
      <View accessible className={`z-10 px-4 pt-2 ${isLargeText ? '' : 'absolute'}`}>
        <AppText variant="value" style={textStyle}>
          {time}
        </AppText>
        <AppText variant="secondaryLabel" style={textStyle}>
          {t('nest.scene', {
            season: t(`nest.season.${season}`),
            skyPhase: t(`nest.skyPhase.${skyPhase}`),
          })}
        </AppText>
      </View>
      <FigureView figure={figure} />
    </View>
  );
}
