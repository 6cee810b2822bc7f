import { useIsFocused } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useCalendars } from 'expo-localization';
import { createContext, use, useSyncExternalStore } from 'react';

import { useIsAppActive } from './useIsAppActive';

const MINUTE_MS = 60_000;

/** The value of `useDayStartClock`, so that all components share one timer. */
export const DayStartContext = createContext(startOfDay(Date.now()).getTime());

/** The current time in epoch milliseconds, rounded by `roundTime` and read once a minute. */
function useRoundedTime(roundTime: (time: number) => Date, isEnabled: boolean): number {
  const isRunning = useIsAppActive() && isEnabled;

  function subscribeToMinutes(onMinute: () => void): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function runTick(): void {
      onMinute();
      timer = setTimeout(runTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    if (isRunning) runTick();
    return () => clearTimeout(timer);
  }

  return useSyncExternalStore(subscribeToMinutes, () => roundTime(Date.now()).getTime());
}

export function useDayStartClock(): number {
  return useRoundedTime(startOfDay, true);
}

/** Local midnight. The component renders again only when the date changes. */
export function useToday(): Date {
  return new Date(use(DayStartContext));
}

/** The current minute. The timer runs only while the component's screen is visible. */
export function useMinuteClock(): Date {
  return new Date(useRoundedTime(startOfMinute, useIsFocused()));
}

export function useIs24HourClock(): boolean {
  return useCalendars()[0].uses24hourClock ?? false;
}
