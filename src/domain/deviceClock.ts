import {addMilliseconds} from 'date-fns/addMilliseconds';
import {minutesToMilliseconds} from 'date-fns/minutesToMilliseconds';

import {toLocalDate, type LocalDate} from './localDate';

/** Smaller offsets come from request latency and normal clock drift. */
const MAX_IGNORED_OFFSET_MS = minutesToMilliseconds(5);

/**
 * Returns the local date by the server's clock when it differs from the
 * device's date, otherwise null. `clockOffsetMs` is server minus device time.
 */
export function getCorrectedDate(
  now: Date,
  clockOffsetMs: number,
): LocalDate | null {
  if (Math.abs(clockOffsetMs) <= MAX_IGNORED_OFFSET_MS) {
    return null;
  }
  const serverDate = toLocalDate(addMilliseconds(now, clockOffsetMs));
  return serverDate === toLocalDate(now) ? null : serverDate;
}
