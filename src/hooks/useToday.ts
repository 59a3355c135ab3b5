import {toLocalDate, type LocalDate} from '../domain/localDate';
import {useClock} from './useClock';

/** Returns the device's date, and re-renders when it changes. */
export function useToday(): LocalDate {
  return useClock(toLocalDate);
}
