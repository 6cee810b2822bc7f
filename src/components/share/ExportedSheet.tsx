import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActivityCard, CalendarCard, SizeCard } from '~/components/sheet/FigureCards';
import { SheetFooter } from '~/components/sheet/SheetFooter';
import { SheetHeader } from '~/components/sheet/SheetHeader';
import { SummaryTiles } from '~/components/sheet/SummaryTiles';
import { TermsCard } from '~/components/sheet/TermsCard';
import { FoundingStepsCard, LifespanCard, TextCard } from '~/components/sheet/TextCards';
import { AppText, FontScalingContext } from '~/components/ui/AppText';
import { Caption } from '~/components/ui/Caption';
import type { SheetModel, TextSection } from '~/lib/sheet/sheetModel';
import type { ImageLayout } from '~/types/settings';

/** In points. Each column is as wide as the cards on a screen of 390 pt. */
export const IMAGE_WIDTHS: Record<ImageLayout, number> = { whole: 1130, summary: 390 };

export interface ExportedSheetProps {
  model: SheetModel;
  layout: ImageLayout;
}

/** Three columns keep the image nearly square, because chat apps limit its longer side. */
function WholeSheetColumns({ model }: { model: SheetModel }): ReactNode {
  return (
    <View testID="sheet-columns" className="flex-row gap-3">
      <View className="flex-1 gap-2.5">
        <SheetHeader heading={model.heading} minPortraitHeight={160} />
        <SummaryTiles overview={model} />
        <TextCard {...model.feeding} />
      </View>
      <View className="flex-1 gap-2.5">
        <ActivityCard {...model.activity} />
        <CalendarCard {...model.calendar} />
        <SizeCard {...model.size} />
        <LifespanCard {...model.lifespans} />
        <TermsCard {...model.terms} />
      </View>
      <View className="flex-1 gap-2.5">
        <FoundingStepsCard {...model.foundingSteps} />
        <TextCard {...model.behavior} />
        <TextCard {...model.defenses} />
        <TextCard {...model.foraging} />
      </View>
    </View>
  );
}

function SummaryColumn({ model }: { model: SheetModel }): ReactNode {
  return (
    <>
      <SheetHeader heading={model.heading} />
      <SummaryTiles overview={model} />
      <ActivityCard {...model.activity} />
      <CalendarCard {...model.calendar} />
      <TextCard {...model.feeding} />
    </>
  );
}

function NoteCard({ title, text }: TextSection): ReactNode {
  return (
    <View className="gap-1 rounded-2xl bg-accentSoft px-4 py-3">
      <Caption color="accent">{title}</Caption>
      <AppText>{text}</AppText>
    </View>
  );
}

/** The sheet as the image shows it: opaque, at a fixed width and text size, and never deferred. */
export function ExportedSheet({ model, layout }: ExportedSheetProps): ReactNode {
  return (
    <FontScalingContext value={false}>
      <View
        testID="exported-sheet"
        className="gap-2.5 bg-background p-4"
        style={{ width: IMAGE_WIDTHS[layout] }}
      >
        {layout === 'whole' ? <WholeSheetColumns model={model} /> : <SummaryColumn model={model} />}
        {model.note && <NoteCard {...model.note} />}
        <SheetFooter {...model.footer} />
      </View>
    </FontScalingContext>
  );
}
