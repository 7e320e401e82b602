import type { Day } from 'date-fns';
import { useCalendars } from 'expo-localization';

const MONDAY = 1;

/** Returns the first day of the device's week, where 0 is Sunday. */
export function useFirstWeekday(): Day {
  const [{ firstWeekday }] = useCalendars();
  // expo-localization counts from 1 for Sunday.
  return firstWeekday === null ? MONDAY : ((firstWeekday - 1) as Day);
}
