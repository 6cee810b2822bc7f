import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIs24HourClock, useMinuteClock } from '~/hooks/useClock';
import { useSettingsStore } from '~/hooks/useStores';
import { formatClockTime } from '~/lib/time/dates';
import { getSeason, getSkyPhase } from '~/lib/time/seasons';

import { NestChambers, type ChamberSelection } from './NestChambers';
import { NestSurface } from './NestSurface';

/** A cross-section of a nest under the sky and season of the current time. */
export function NestPanel(selection: ChamberSelection): ReactNode {
  const now = useMinuteClock();
  const uses24HourClock = useIs24HourClock();
  const hemisphere = useSettingsStore((state) => state.hemisphere);
  const skyPhase = getSkyPhase(now.getHours());
  const season = getSeason(now.getMonth() + 1, hemisphere);

  return (
    <View className="overflow-hidden rounded-2xl">
      <NestSurface
        skyPhase={skyPhase}
        season={season}
        time={formatClockTime(now, uses24HourClock)}
      />
      <NestChambers skyPhase={skyPhase} season={season} {...selection} />
    </View>
  );
}
