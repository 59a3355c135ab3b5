import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {ar} from '../../translations/ar';
import {en} from '../../translations/en';
import {id} from '../../translations/id';
import {getDeviceLanguage, matchLanguage, type Language} from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {
    en: {translation: en},
    ar: {translation: ar},
    id: {translation: id},
  },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names.
  interpolation: {escapeValue: false},
});

export function getLanguage(): Language {
  return matchLanguage(i18n.language);
}
