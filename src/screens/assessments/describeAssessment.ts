import {i18n} from '../../i18n';
import {getClubName} from '../../i18n/clubs';
import {formatDate} from '../../i18n/dates';
import type {Assessment} from '../../services/assessments';

const NO_BREAK_SPACE = '\u00a0';

export function describeAssessment({
  clubId,
  date,
  maxScore,
}: Assessment): string {
  return i18n.t('assessments.details', {
    club: clubId ? getClubName(clubId) : i18n.t('assessments.allClubs'),
    date: formatDate(date, 'dayMonth').replace(' ', NO_BREAK_SPACE),
    maxScore,
  });
}
