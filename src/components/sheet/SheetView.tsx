import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { useSheetModel, useSheetOverview } from '~/hooks/useSheetModel';
import type { Species } from '~/types/species';

import { ActivityCard, CalendarCard, SizeCard } from './FigureCards';
import { SheetFooter } from './SheetFooter';
import { SheetHeader } from './SheetHeader';
import { SummaryTiles } from './SummaryTiles';
import { TermsCard } from './TermsCard';
import { FoundingStepsCard, LifespanCard, TextCard } from './TextCards';

function DetailCards({ species }: { species: Species }): ReactNode {
  const model = useSheetModel(species, 'screen');
  return (
    <>
      <ActivityCard {...model.activity} />
      <CalendarCard {...model.calendar} />
      <TextCard {...model.behavior} />
      <TextCard {...model.defenses} />
      <TextCard {...model.foraging} />
      <FoundingStepsCard {...model.foundingSteps} />
      <TextCard {...model.feeding} />
      <LifespanCard {...model.lifespans} />
      <SizeCard {...model.size} />
      <TermsCard {...model.terms} />
      <SheetFooter {...model.footer} />
    </>
  );
}

/** The sheet on screen. The cards below the fold are built and mounted after the first frame. */
export function SheetView({ species }: { species: Species }): ReactNode {
  const overview = useSheetOverview(species);
  const isPastFirstFrame = useDeferredValue(true, false);
  return (
    <View className="gap-2.5">
      <SheetHeader heading={overview.heading} />
      <SummaryTiles overview={overview} />
      {isPastFirstFrame && <DetailCards species={species} />}
    </View>
  );
}
