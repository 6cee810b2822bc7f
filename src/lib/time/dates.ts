import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { t } from '~/i18n';

/** The local calendar date of `date`, as yyyy-MM-dd. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Local midnight of a yyyy-MM-dd date. `new Date(calendarDate)` would give UTC midnight. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function formatMonth(date: Date): string {
  return format(date, 'MMMM yyyy');
}

export function formatFullDate(date: Date): string {
  return format(date, 'MMM d, yyyy');
}

/** Omits the year when it equals the year of `today`. */
export function formatShortDate(date: Date, today: Date): string {
  return date.getFullYear() === today.getFullYear() ? format(date, 'MMM d') : formatFullDate(date);
}

export function formatRelativeDate(date: Date, today: Date): string {
  const dayCount = differenceInCalendarDays(today, date);
  if (dayCount === 0) return t('common.today');
  if (dayCount === 1) return t('common.yesterday');
  return formatShortDate(date, today);
}

export function formatClockTime(date: Date, uses24HourClock: boolean): string {
  return format(date, uses24HourClock ? 'H:mm' : 'h:mm a');
}

export function formatDateTime(date: Date, uses24HourClock: boolean): string {
  return `${formatFullDate(date)}, ${formatClockTime(date, uses24HourClock)}`;
}

export function formatColonyAge(foundedOn: string, today: Date): string {
  const foundingDate = parseCalendarDate(foundedOn);
  const monthCount = differenceInMonths(today, foundingDate);
  const dayCount = differenceInCalendarDays(today, foundingDate);
  if (monthCount >= 24) return t('colonies.foundedYears', { count: Math.floor(monthCount / 12) });
  if (monthCount >= 2) return t('colonies.foundedMonths', { count: monthCount });
  if (dayCount >= 1) return t('colonies.foundedDays', { count: dayCount });
  if (dayCount === 0) return t('colonies.foundedToday');
  // A future date comes from a wrong device clock, and has no age.
  return t('colonies.foundedOn', { date: formatFullDate(foundingDate) });
}
