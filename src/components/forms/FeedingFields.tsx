import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChipGroup } from '~/components/ui/ChipButton';
import { t } from '~/i18n';
import type { EntryFormValues } from '~/lib/forms/entryForm';
import type { Journal } from '~/lib/journal/entries';
import { findLastAmount, toggleFood } from '~/lib/journal/recentFoods';

import { FoodChips } from './FoodChips';
import { TextField } from './TextField';

export function FeedingFields({ journal }: { journal: Journal }): ReactNode {
  const { getValues, setValue } = useFormContext<EntryFormValues>();
  const foodList = useWatch<EntryFormValues, 'food'>({ name: 'food' });

  function handleFoodChange(newFoodList: string): void {
    setValue('isFoodPrefilled', false);
    if (getValues('isAmountPrefilled')) {
      setValue('amount', findLastAmount(journal, newFoodList) ?? '');
    }
  }

  function selectFood(food: string): void {
    const newFoodList = getValues('isFoodPrefilled') ? food : toggleFood(getValues('food'), food);
    setValue('food', newFoodList, { shouldValidate: newFoodList !== '' });
    handleFoodChange(newFoodList);
  }

  return (
    <>
      <View className="gap-1">
        <TextField
          name="food"
          placeholder={t('forms.placeholder.food')}
          onChangeText={handleFoodChange}
        />
        <ChipGroup>
          <FoodChips foodList={foodList} ownJournal={journal} onPress={selectFood} />
        </ChipGroup>
      </View>
      <TextField
        name="amount"
        placeholder={t('forms.placeholder.amount')}
        isOptional
        onChangeText={() => setValue('isAmountPrefilled', false)}
      />
    </>
  );
}
