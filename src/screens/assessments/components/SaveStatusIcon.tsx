import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/base/Icon';
import {Clock, TickCircle} from '../../../constants/icons';

const statusIcons = {
  pending: {glyph: Clock, color: 'muted'},
  saved: {glyph: TickCircle, color: 'success'},
} as const;

export function SaveStatusIcon({status}: {status: keyof typeof statusIcons}) {
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`assessments.grid.${status}`)}>
      <Icon size={18} {...statusIcons[status]} />
    </View>
  );
}
