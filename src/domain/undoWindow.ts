import {addMinutes} from 'date-fns/addMinutes';
import {min} from 'date-fns/min';
import {parseISO} from 'date-fns/parseISO';

const UNDO_WINDOW_MINUTES = 10;
const TIME_OF_DAY_PATTERN = /T[\d:.]+/;

/**
 * Returns the last instant at which a log can be undone. The day ends at the
 * UTC offset that `clientTime` carries.
 */
export function getUndoDeadline(clientTime: string, isSynced: boolean): Date {
  const endOfLocalDay = parseISO(
    clientTime.replace(TIME_OF_DAY_PATTERN, 'T23:59:59.999'),
  );
  return isSynced
    ? min([
        endOfLocalDay,
        addMinutes(parseISO(clientTime), UNDO_WINDOW_MINUTES),
      ])
    : endOfLocalDay;
}
