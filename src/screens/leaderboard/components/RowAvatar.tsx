import {Avatar} from '../../../components/base/Avatar';
import {IconDisc} from '../../../components/base/IconDisc';
import {getClub} from '../../../constants/clubs';
import {Bank, Teacher} from '../../../constants/icons';
import {discColors} from '../../../constants/theme';
import type {Segment} from '../../../domain/boards';
import type {Schemas} from '../../../services/apiTypes';

const schoolEmblem = {icon: Teacher, color: discColors.sky};
const institutionEmblem = {icon: Bank, color: discColors.cream};

type RowAvatarProps = {
  row: Schemas['BoardRow'];
  segment: Segment;
  size?: number;
  backgroundColor?: string;
};

export function RowAvatar({
  row,
  segment,
  size = 40,
  backgroundColor,
}: RowAvatarProps) {
  if (segment === 'students') {
    return (
      <Avatar
        name={row.name}
        clubId={row.clubId}
        size={size}
        backgroundColor={backgroundColor}
      />
    );
  }
  const emblem = segment === 'schools' ? schoolEmblem : institutionEmblem;
  const {icon, color} = row.clubId ? getClub(row.clubId) : emblem;
  return (
    <IconDisc
      icon={icon}
      size={size}
      backgroundColor={backgroundColor ?? color}
    />
  );
}
