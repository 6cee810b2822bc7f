import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useActiveScheme, usePalette } from '~/hooks/useTheme';
import type { DatePickerProps } from '~/services/services';
import { FONT_FAMILIES } from '~/theme/typography';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDatePicker({ label, mode, value, onChange }: DatePickerProps): ReactNode {
  const palette = usePalette();
  const colorScheme = useActiveScheme();
  const { type, pattern } = INPUT_FORMATS[mode];
  return (
    <input
      aria-label={label}
      type={type}
      value={format(value, pattern)}
      onChange={({ target }) => target.value !== '' && onChange(parseISO(target.value))}
      style={{
        minHeight: 48,
        padding: '0 14px',
        border: `1px solid ${palette.border}`,
        borderRadius: 12,
        background: palette.surface,
        color: palette.text,
        colorScheme,
        font: `16px ${FONT_FAMILIES.regular}`,
      }}
    />
  );
}
