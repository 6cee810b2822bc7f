import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useServices } from '~/hooks/useServices';
import { t } from '~/i18n';
import type { ColonyFormValues } from '~/lib/forms/colonyForm';
import type { EntryFormValues } from '~/lib/forms/entryForm';
import { parseCalendarDate, toCalendarDate } from '~/lib/time/dates';

import { FieldFrame } from './FieldFrame';

export function FoundingDateField(): ReactNode {
  const { DatePicker } = useServices();
  const { field, fieldState } = useController<ColonyFormValues, 'foundedOn'>({ name: 'foundedOn' });
  return (
    <FieldFrame label={t('forms.foundedOn')} error={fieldState.error?.message}>
      <DatePicker
        label={t('forms.foundedOn')}
        mode="date"
        value={parseCalendarDate(field.value)}
        onChange={(date) => field.onChange(toCalendarDate(date))}
      />
    </FieldFrame>
  );
}

export function EntryDateField(): ReactNode {
  const { DatePicker } = useServices();
  const { field, fieldState } = useController<EntryFormValues, 'at'>({ name: 'at' });
  return (
    <FieldFrame label={t('forms.entryDate')} error={fieldState.error?.message}>
      <DatePicker
        label={t('forms.entryDate')}
        mode="datetime"
        value={new Date(field.value)}
        onChange={(date) => field.onChange(date.toISOString())}
      />
    </FieldFrame>
  );
}
