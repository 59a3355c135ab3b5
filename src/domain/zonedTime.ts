import {addMinutes} from 'date-fns/addMinutes';

/**
 * Formats `instant` as `HH:mm`. It takes an offset because Hermes throws on a
 * time zone name that the operating system does not list.
 */
export function formatTimeAtOffset(
  instant: Date,
  utcOffsetMinutes: number,
): string {
  return addMinutes(instant, utcOffsetMinutes).toISOString().slice(11, 16);
}
