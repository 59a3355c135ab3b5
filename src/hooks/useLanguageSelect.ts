import {useTranslation} from 'react-i18next';
import {languageNames, languages} from '../i18n/languages';
import {
  setLanguage,
  useSettingsStore,
  type LanguageSetting,
} from '../store/settingsStore';

/** Returns the props of a control that selects the app's language. */
export function useLanguageSelect() {
  const {t} = useTranslation();
  const value = useSettingsStore(state => state.language);
  const options: {value: LanguageSetting; label: string}[] = [
    {value: 'system', label: t('common.system')},
    ...languages.map(language => ({
      value: language,
      label: languageNames[language],
    })),
  ];
  return {title: t('common.language'), options, value, onChange: setLanguage};
}
