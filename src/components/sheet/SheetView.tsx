import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SheetModel } from '~/lib/sheet/sheetModel';
import type { ImageLayout } from '~/types/settings';

import { ActivityCard, CalendarCard, SizeCard } from './FigureCards';
import { SheetFooter } from './SheetFooter';
import { SheetHeader } from './SheetHeader';
import { SummaryTiles } from './SummaryTiles';
import { TermsCard } from './TermsCard';
import { FoundingStepsCard, LifespanCard, TextCard } from './TextCards';

export interface SheetViewProps {
  model: SheetModel;
  layout: ImageLayout;
}

/** The species sheet, for the screen and for the shared image. */
export function SheetView({ model, layout }: SheetViewProps): ReactNode {
  return (
    <View className="gap-2.5">
      <SheetHeader {...model.heading} />
      <SummaryTiles model={model} />
      <ActivityCard {...model.activity} />
      <CalendarCard {...model.calendar} />
      {layout === 'whole' && (
        <>
          <TextCard {...model.behavior} />
          <TextCard {...model.defenses} />
          <TextCard {...model.foraging} />
          <FoundingStepsCard {...model.foundingSteps} />
          <TextCard {...model.feeding} />
          <LifespanCard {...model.lifespans} />
          <SizeCard {...model.size} />
          <TermsCard {...model.terms} />
        </>
      )}
      <SheetFooter {...model.footer} />
    </View>
  );
}
