// Gives components the current local date.

import { useSyncExternalStore } from 'react';

import { type CalendarDate, getLocalDate } from '../utils/calendarDates';
import { useServices } from './useServices';

/** Is read again on every render and whenever the app returns to the foreground. */
export function useToday(): CalendarDate {
  const { clock, system } = useServices();
  return useSyncExternalStore(system.subscribeToLifecycle, () => getLocalDate(clock.getNow()));
}
