import {useTranslation} from 'react-i18next';
import {Moon} from '../../constants/icons';
import {setAppearance, useSettingsStore} from '../../store/settingsStore';
import {SelectRow} from './SelectRow';

const appearances = ['system', 'light', 'dark'] as const;

export function AppearanceRow() {
  const {t} = useTranslation();
  const appearance = useSettingsStore(state => state.appearance);
  return (
    <SelectRow
      icon={Moon}
      title={t('common.appearance')}
      options={appearances.map(value => ({value, label: t(`common.${value}`)}))}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
