import {formatDate} from '../../i18n/dates';
import type {Schemas} from '../../services/apiTypes';

export function formatSeasonDates({
  startDate,
  lastDate,
}: Schemas['SeasonSummary']): string {
  return `${formatDate(startDate, 'dayMonth')} – ${formatDate(lastDate, 'fullDate')}`;
}
