import {format} from 'date-fns/format';
import {isToday} from 'date-fns/isToday';
import {ar} from 'date-fns/locale/ar';
import {enGB} from 'date-fns/locale/en-GB';
import {id} from 'date-fns/locale/id';
import {parseISO} from 'date-fns/parseISO';
import {getLanguage} from '.';

const locales = {en: enGB, ar, id};

const patterns = {
  time: 'HH:mm',
  dayMonth: 'd MMM',
  dayMonthTime: 'd MMM HH:mm',
  weekdayDayMonth: 'EEEE d MMMM',
  weekdayInitial: 'EEEEE',
  fullDate: 'd MMMM yyyy',
};

/** A Date, epoch milliseconds or an ISO 8601 string. A date without a time is local. */
type DateInput = Date | number | string;

function parseDateInput(date: DateInput): Date | number {
  return typeof date === 'string' ? parseISO(date) : date;
}

/** Formats `date` in the device's time zone and the app's language. */
export function formatDate(
  date: DateInput,
  pattern: keyof typeof patterns,
): string {
  return format(parseDateInput(date), patterns[pattern], {
    locale: locales[getLanguage()],
  });
}

/** Formats `date` as a time, with the day and month unless it is today. */
export function formatTimestamp(date: DateInput): string {
  return formatDate(
    date,
    isToday(parseDateInput(date)) ? 'time' : 'dayMonthTime',
  );
}
