import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { DividedList } from '~/components/ui/Divider';
import { StepList } from '~/components/ui/StepList';
import type { SheetModel, TextSection } from '~/lib/sheet/sheetModel';

import { SheetCard } from './SheetCard';
import { TermText } from './TermText';

export function TextCard({ title, text }: TextSection): ReactNode {
  return (
    <SheetCard title={title}>
      <TermText text={text} />
    </SheetCard>
  );
}

export function FoundingStepsCard({ title, steps }: SheetModel['foundingSteps']): ReactNode {
  return (
    <SheetCard title={title}>
      <StepList>
        {steps.map((step) => (
          <TermText key={step} text={step} />
        ))}
      </StepList>
    </SheetCard>
  );
}

export function LifespanCard({ title, rows }: SheetModel['lifespans']): ReactNode {
  return (
    <SheetCard title={title}>
      <DividedList>
        {rows.map(({ caste, value }) => (
          <View key={caste} accessible className="flex-row flex-wrap justify-between gap-x-3">
            <AppText>{caste}</AppText>
            <AppText variant="label" className="shrink py-px">
              {value}
            </AppText>
          </View>
        ))}
      </DividedList>
    </SheetCard>
  );
}
