import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { create } from 'zustand';

/** Epoch milliseconds. A component selects the coarser field when it needs only the date. */
interface ClockState {
  minuteStart: number;
  dayStart: number;
}

function readClock(): ClockState {
  const now = Date.now();
  return { minuteStart: startOfMinute(now).getTime(), dayStart: startOfDay(now).getTime() };
}

export const useClockStore = create<ClockState>(readClock);

export function refreshClock(): void {
  useClockStore.setState(readClock());
}
