import {getActivityIcon} from '../../constants/activityIcons';
import {IconDisc} from '../base/IconDisc';

type ActivityIconProps = {typeCode: string; size?: number};

export function ActivityIcon({typeCode, size}: ActivityIconProps) {
  const {glyph, color} = getActivityIcon(typeCode);
  return <IconDisc icon={glyph} backgroundColor={color} size={size} />;
}
