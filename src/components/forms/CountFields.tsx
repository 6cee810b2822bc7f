import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { SecondaryText } from '~/components/ui/SecondaryText';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { t } from '~/i18n';
import { COUNT_FIELDS, type EntryFormValues } from '~/lib/forms/entryForm';

import { TextField } from './TextField';

export function CountFields({ autoFocus }: { autoFocus: boolean }): ReactNode {
  const { getFieldState, trigger } = useFormContext<EntryFormValues>();
  const isLargeText = useIsLargeText();

  /** The error of an empty count belongs to `workers`, and a number in any field resolves it. */
  function revalidateWorkers(): void {
    if (getFieldState('workers').invalid) void trigger('workers');
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-4">
        {COUNT_FIELDS.map((name) => (
          <View key={name} className={isLargeText ? 'w-full' : 'w-2/5 grow'}>
            <TextField
              name={name}
              keyboardType="number-pad"
              autoFocus={autoFocus && name === 'workers'}
              onChangeText={revalidateWorkers}
            />
          </View>
        ))}
      </View>
      <SecondaryText className="px-1">{t('forms.countHint')}</SecondaryText>
    </View>
  );
}
