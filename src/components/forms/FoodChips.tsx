import { useState, type ReactNode } from 'react';

import { ChipButton } from '~/components/ui/ChipButton';
import { useRepository } from '~/hooks/useStores';
import type { Journal } from '~/lib/journal/entries';
import { includesFood, listRecentFoods } from '~/lib/journal/recentFoods';

interface FoodChipsProps {
  /** The comma-separated foods whose chips are selected. */
  foodList: string;
  /** The journal whose foods come first. */
  ownJournal?: Journal;
  onPress(food: string): void;
}

/** One chip for each recent food. The parent lays them out. */
export function FoodChips({ foodList, ownJournal, onPress }: FoodChipsProps): ReactNode {
  const { journalStore } = useRepository();
  // Read once, so that the chips do not reorder while the form closes after a save.
  const [foods] = useState(() =>
    listRecentFoods([...journalStore.getState().journals.values()], ownJournal),
  );

  return foods.map((food) => (
    <ChipButton
      key={food}
      label={food}
      isSelected={includesFood(foodList, food)}
      onPress={() => onPress(food)}
    />
  ));
}
