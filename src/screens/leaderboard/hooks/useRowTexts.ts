import {useTranslation} from 'react-i18next';
import {formatScore, type Segment} from '../../../domain/boards';
import {getClubName} from '../../../i18n/clubs';
import type {Schemas} from '../../../services/apiTypes';

export function useRowTexts(row: Schemas['BoardRow'], segment: Segment) {
  const {t} = useTranslation();
  const clubName = row.clubId ? getClubName(row.clubId) : '';
  // The Arabic text isolates the name's direction, or "Amina R." would show as ".Amina R".
  const name =
    segment === 'clubs' ? clubName : t('leaderboard.name', {name: row.name});
  const score = formatScore(row.score);
  const members = row.memberCount
    ? t('leaderboard.members', {count: row.memberCount})
    : null;
  return {
    name,
    score,
    detail: row.institutionName ?? members ?? clubName,
    accessibilityLabel: t('leaderboard.rowLabel', {
      rank: row.rank,
      name,
      score,
    }),
  };
}
