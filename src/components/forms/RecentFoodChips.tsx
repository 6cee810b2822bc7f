import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ChipButton, ChipGroup } from '~/components/ui/ChipButton';
import { useRepository } from '~/hooks/useStores';
import type { EntryFormValues } from '~/lib/forms/entryForm';
import { listRecentFoods, type RecentFood } from '~/lib/journal/recentFoods';

export function RecentFoodChips({ colonyId }: { colonyId: string }): ReactNode {
  const { journalStore } = useRepository();
  // Read once, so that the chips do not reorder while the form closes after a save.
  const [foods] = useState(() => listRecentFoods(journalStore.getState().journals, colonyId));
  const { getValues, setValue } = useFormContext<EntryFormValues>();
  const selectedFood = useWatch<EntryFormValues, 'food'>({ name: 'food' });

  function selectFood({ food, amount }: RecentFood): void {
    // The previous food's amount must not carry over, but one that the user typed stays.
    const currentAmount = getValues('amount');
    const isTyped =
      currentAmount !== '' && foods.every((recent) => recent.amount !== currentAmount);
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('food', food, options);
    if (!isTyped) setValue('amount', amount, options);
  }

  return (
    <ChipGroup>
      {foods.map(({ food, amount }) => (
        <ChipButton
          key={food}
          label={food}
          isSelected={food === selectedFood}
          onPress={() => selectFood({ food, amount })}
        />
      ))}
    </ChipGroup>
  );
}
