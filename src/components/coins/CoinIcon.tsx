import {View} from 'react-native';
import {IconDisc} from '../base/IconDisc';
import {getClub} from '../../constants/clubs';
import {Moon} from '../../constants/icons';
import {fixedColors} from '../../constants/theme';

const skillCoin = {icon: Moon, color: fixedColors.gold};

/** A club's coin, or the Skill Coin when `clubId` is omitted. */
export function CoinIcon({
  clubId,
  size = 44,
}: {
  clubId?: number;
  size?: number;
}) {
  const {icon, color} = clubId ? getClub(clubId) : skillCoin;
  return (
    <View>
      <IconDisc icon={icon} size={size} backgroundColor={color} />
      <View className="absolute inset-0.5 rounded-full border border-white/60" />
    </View>
  );
}
