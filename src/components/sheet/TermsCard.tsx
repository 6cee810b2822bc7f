import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import { DefinitionContext } from '~/components/guides/DefinitionProvider';
import { AppText } from '~/components/ui/AppText';
import { ChipButton, ChipGroup } from '~/components/ui/ChipButton';
import { SecondaryText } from '~/components/ui/SecondaryText';
import type { SheetModel } from '~/lib/sheet/sheetModel';

import { SheetCard } from './SheetCard';

/** Chips that open definitions, or short explanations outside a DefinitionProvider. */
export function TermsCard({ title, items }: SheetModel['terms']): ReactNode {
  const showDefinition = use(DefinitionContext);
  return (
    <SheetCard title={title}>
      {showDefinition ? (
        <ChipGroup>
          {items.map(({ glossaryId, name }) => (
            <ChipButton
              key={name}
              label={name}
              tone="accent"
              onPress={() => showDefinition(glossaryId)}
            />
          ))}
        </ChipGroup>
      ) : (
        <View className="gap-1">
          {items.map(({ name, explanation }) => (
            <SecondaryText key={name}>
              <AppText variant="secondaryLabel">{name}:</AppText> {explanation}
            </SecondaryText>
          ))}
        </View>
      )}
    </SheetCard>
  );
}
