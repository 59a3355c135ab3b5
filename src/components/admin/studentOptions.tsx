import {clubs} from '../../constants/clubs';
import {getClubName} from '../../i18n/clubs';
import type {School} from '../../services/schools';
import {IconDisc} from '../base/IconDisc';
import type {Option} from '../sheets/OptionSheet';

export function listSchoolOptions(
  schools: readonly School[] = [],
): Option<string>[] {
  return schools.map(school => ({value: school.id, label: school.name}));
}

export function listClubOptions(): Option<number>[] {
  return clubs.map(club => ({
    value: club.id,
    label: getClubName(club.id),
    leading: (
      <IconDisc icon={club.icon} size={36} backgroundColor={club.color} />
    ),
  }));
}
