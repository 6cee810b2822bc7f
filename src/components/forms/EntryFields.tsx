import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '~/i18n';
import { BROOD_FIELDS } from '~/lib/journal/describeEntry';
import type { EntryType } from '~/types/records';

import { PhotoField } from './PhotoField';
import { RecentFoodChips } from './RecentFoodChips';
import { TextField } from './TextField';

interface EntryFieldsProps {
  type: EntryType;
  colonyId: string;
  /** A new entry opens the keyboard on a field that has to be typed. */
  isNew: boolean;
}

/** The return type excludes undefined, so an entry type without a case fails to compile. */
export function EntryFields({ type, colonyId, isNew }: EntryFieldsProps): ReactElement | null {
  switch (type) {
    case 'feeding':
      return (
        <>
          <View className="gap-1">
            <TextField name="food" placeholder={t('forms.placeholder.food')} />
            <RecentFoodChips colonyId={colonyId} />
          </View>
          <TextField name="amount" placeholder={t('forms.placeholder.amount')} isOptional />
        </>
      );
    case 'watering':
      return null;
    case 'count':
      return (
        <>
          <TextField name="workers" keyboardType="number-pad" autoFocus={isNew} />
          {BROOD_FIELDS.map((name) => (
            <TextField key={name} name={name} keyboardType="number-pad" isOptional />
          ))}
        </>
      );
    case 'photo':
      return (
        <>
          <PhotoField />
          <TextField name="caption" isOptional />
        </>
      );
    case 'move':
      return (
        <>
          <TextField name="fromNest" placeholder={t('forms.placeholder.fromNest')} isOptional />
          <TextField name="toNest" placeholder={t('forms.placeholder.toNest')} autoFocus={isNew} />
        </>
      );
    case 'note':
      return (
        <TextField
          name="text"
          placeholder={t('forms.placeholder.text')}
          multiline
          autoFocus={isNew}
        />
      );
  }
}
