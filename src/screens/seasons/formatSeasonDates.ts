import {formatDate} from '../../i18n/dates';
import type {Schemas} from '../../services/apiTypes';

export function formatSeasonDates({
  startDate,
  lastDate,
}: Schemas['SeasonSummary']): string {
  const year = lastDate.slice(0, 4);
  return `${formatDate(startDate, 'dayMonth')} – ${formatDate(lastDate, 'dayMonth')} ${year}`;
}
