import { isSameMinute } from 'date-fns/isSameMinute';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useMinuteClock, useToday } from '~/hooks/useClock';
import { useServices } from '~/hooks/useServices';
import { t } from '~/i18n';
import type { ColonyFormValues } from '~/lib/forms/colonyForm';
import { parseCalendarDate, toCalendarDate } from '~/lib/time/dates';

import { FieldFrame } from './FieldFrame';

export function FoundingDateField(): ReactNode {
  const { DatePicker } = useServices();
  const { field, fieldState } = useController<ColonyFormValues, 'foundedOn'>({ name: 'foundedOn' });
  const { ref, value, onChange } = field;
  const today = useToday();
  return (
    <FieldFrame ref={ref} label={t('forms.foundedOn')} error={fieldState.error?.message}>
      <DatePicker
        label={t('forms.foundedOn')}
        mode="date"
        value={value === null ? today : parseCalendarDate(value)}
        onChange={(date) => onChange(toCalendarDate(date))}
      />
    </FieldFrame>
  );
}

/** While `at` is null, it shows `defaultTime`, or else the current minute. */
export function EntryDateField({ defaultTime }: { defaultTime?: string }): ReactNode {
  const { DatePicker } = useServices();
  const { field, fieldState } = useController<{ at: string | null }>({ name: 'at' });
  const { ref, value, onChange } = field;
  const now = useMinuteClock();
  const shownDate = new Date(value ?? defaultTime ?? now);

  function selectDate(date: Date): void {
    // Confirming the shown minute would drop the seconds, which order the entries within it.
    if (!isSameMinute(date, shownDate)) onChange(date.toISOString());
  }

  return (
    <FieldFrame ref={ref} label={t('forms.entryDate')} error={fieldState.error?.message}>
      <DatePicker
        label={t('forms.entryDate')}
        mode="datetime"
        value={shownDate}
        onChange={selectDate}
      />
    </FieldFrame>
  );
}
