import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Setting2} from '../../constants/icons';
import {IconButton} from '../base/IconButton';

/** The header action of every admin tab. */
export function SettingsButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Setting2}
      label={t('common.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
