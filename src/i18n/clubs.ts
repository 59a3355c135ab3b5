import {i18n} from '.';
import {getClub} from '../constants/clubs';

export function getClubName(clubId: number): string {
  return i18n.t(`common.clubs.${getClub(clubId).symbol}`);
}
