import {View} from 'react-native';
import {getClub} from '../../constants/clubs';
import {discColors} from '../../constants/theme';
import {getInitials} from '../../domain/names';
import {AppText} from './AppText';

type AvatarProps = {
  name: string;
  /** Selects the colour. Without a club the avatar is grey. */
  clubId?: number | null;
  size?: number;
  backgroundColor?: string;
};

export function Avatar({
  name,
  clubId,
  size = 40,
  backgroundColor = clubId ? getClub(clubId).color : discColors.grey,
}: AvatarProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{width: size, height: size, backgroundColor}}>
      <AppText
        variant={size > 48 ? 'heading' : 'label'}
        color="ink"
        allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
