import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useIs24HourClock, useToday } from '~/hooks/useClock';
import { useActiveScheme, usePalette } from '~/hooks/useTheme';
import { t } from '~/i18n';
import { formatFullDate, formatClockTime } from '~/lib/time/dates';
import type { DatePickerProps } from '~/services/services';

import { ValueButton } from './ValueButton';

function IosDatePicker({ label, mode, value, onChange }: DatePickerProps): ReactNode {
  const today = useToday();
  const scheme = useActiveScheme();
  const { accent } = usePalette();
  return (
    <View className="min-h-11 items-start justify-center">
      <DateTimePicker
        accessibilityLabel={label}
        display="compact"
        mode={mode}
        value={value}
        maximumDate={endOfDay(today)}
        themeVariant={scheme}
        accentColor={accent}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}

/** Android has one dialog for a date and one for a time. Each keeps the other half of `value`. */
function AndroidDatePicker({ label, mode, value, onChange }: DatePickerProps): ReactNode {
  const is24Hour = useIs24HourClock();
  const date = formatFullDate(value);
  const time = formatClockTime(value, is24Hour);

  function openDialog(dialogMode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value,
      is24Hour,
      maximumDate: endOfDay(new Date()),
      onValueChange: (_event, selectedDate) => onChange(selectedDate),
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <ValueButton
        label={t('forms.changeDate', { label, value: date })}
        icon="calendar-outline"
        value={date}
        onPress={() => openDialog('date')}
      />
      {mode === 'datetime' && (
        <ValueButton
          label={t('forms.changeTime', { label, value: time })}
          icon="time-outline"
          value={time}
          onPress={() => openDialog('time')}
        />
      )}
    </View>
  );
}

export const DeviceDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
