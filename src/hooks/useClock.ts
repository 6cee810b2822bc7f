import { useIsFocused } from '@react-navigation/native';
import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';

import { refreshClock, useClockStore } from '~/stores/clockStore';

import { useIsAppActive } from './useIsAppActive';

const MINUTE_MS = 60_000;

/** Local midnight. The component renders again only when the date changes. */
export function useToday(): Date {
  return new Date(useClockStore((state) => state.dayStart));
}

/** The current minute. The timer runs only while the component's screen is visible. */
export function useMinuteClock(): Date {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFocused || !isAppActive) return;
    let timer: ReturnType<typeof setTimeout>;
    function runTick(): void {
      refreshClock();
      timer = setTimeout(runTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    runTick();
    return () => clearTimeout(timer);
  }, [isFocused, isAppActive]);

  return new Date(useClockStore((state) => state.minuteStart));
}

export function useIs24HourClock(): boolean {
  return useCalendars()[0].uses24hourClock ?? false;
}
