import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AxisLabel } from '~/components/ui/AxisLabel';
import { FigureView } from '~/components/ui/FigureView';
import type { ActivitySection, CalendarSection, SizeSection } from '~/lib/sheet/sheetModel';

import { SheetCard } from './SheetCard';
import { TermText } from './TermText';
import { TickRow } from './TickRow';

interface DescribedFigureProps {
  sentence: string;
  children: ReactNode;
}

/** A figure above its text alternative, `sentence`, which is also its accessibility label. */
function DescribedFigure({ sentence, children }: DescribedFigureProps): ReactNode {
  return (
    <View accessible role="img" aria-label={sentence} className="gap-1">
      {children}
      <TermText variant="secondary" className="mt-1" text={sentence} />
    </View>
  );
}

export function ActivityCard({ title, figure, ticks, sentence }: ActivitySection): ReactNode {
  return (
    <SheetCard title={title}>
      <DescribedFigure sentence={sentence}>
        <FigureView figure={figure} />
        <TickRow ticks={ticks} />
      </DescribedFigure>
    </SheetCard>
  );
}

export function CalendarCard(calendar: CalendarSection): ReactNode {
  return (
    <SheetCard title={calendar.title}>
      <DescribedFigure sentence={calendar.sentence}>
        <FigureView figure={calendar.figure} />
        <View className="flex-row">
          {calendar.monthLabels.map((label, monthIndex) => (
            <AxisLabel key={monthIndex} className="flex-1 text-center">
              {label}
            </AxisLabel>
          ))}
        </View>
      </DescribedFigure>
      {calendar.flightSentence !== null && (
        <TermText variant="secondary" color="textSecondary" text={calendar.flightSentence} />
      )}
    </SheetCard>
  );
}

export function SizeCard({
  title,
  figure,
  casteLabels,
  barLabel,
  sentence,
}: SizeSection): ReactNode {
  return (
    <SheetCard title={title}>
      <DescribedFigure sentence={sentence}>
        <View className="rounded-xl bg-illustrationBackground">
          <FigureView figure={figure} />
          <AxisLabel
            color="onIllustration"
            className="absolute bottom-0.5 ml-1.5"
            style={{ left: `${100 * barLabel.left}%` }}
          >
            {barLabel.text}
          </AxisLabel>
        </View>
        <View className="flex-row">
          {casteLabels.map(({ name, length, center }, index) => (
            // Each label is a third of the row, shifted from its own center to its ant's.
            <View
              key={name}
              className="flex-1 items-center"
              style={{ left: `${100 * (center - (index + 0.5) / casteLabels.length)}%` }}
            >
              <AxisLabel variant="badge" color="text">
                {name}
              </AxisLabel>
              <AxisLabel>{length}</AxisLabel>
            </View>
          ))}
        </View>
      </DescribedFigure>
    </SheetCard>
  );
}
