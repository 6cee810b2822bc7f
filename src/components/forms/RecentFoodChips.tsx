import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ChipButton, ChipGroup } from '~/components/ui/ChipButton';
import type { EntryFormValues } from '~/lib/forms/entryForm';
import { listRecentFoods } from '~/lib/journal/recentFoods';
import { useJournalStore } from '~/stores/journalStore';

function getRecentFoods(colonyId: string): string[] {
  return listRecentFoods(useJournalStore.getState().journals, colonyId);
}

export function RecentFoodChips({ colonyId }: { colonyId: string }): ReactNode {
  // Read once, so that the chips do not reorder while the form closes after a save.
  const [foods] = useState(() => getRecentFoods(colonyId));
  const { setValue } = useFormContext<EntryFormValues>();
  const selectedFood = useWatch<EntryFormValues, 'food'>({ name: 'food' });

  return (
    <ChipGroup>
      {foods.map((food) => (
        <ChipButton
          key={food}
          label={food}
          isSelected={food === selectedFood}
          onPress={() => setValue('food', food, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </ChipGroup>
  );
}
