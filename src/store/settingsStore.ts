import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {i18n} from '../i18n';
import {getDeviceLanguage, type Language} from '../i18n/languages';

export type AppearanceSetting = 'system' | 'light' | 'dark';
export type LanguageSetting = 'system' | Language;

type SettingsState = {appearance: AppearanceSetting; language: LanguageSetting};

/** Settings of the device, shared by everyone who signs in on it. */
export const useSettingsStore = create<SettingsState>()(
  persist((): SettingsState => ({appearance: 'system', language: 'system'}), {
    name: 'qandil.settings',
    version: 1,
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

useSettingsStore.subscribe(({language}, previous) => {
  if (language !== previous.language) {
    i18n.changeLanguage(language === 'system' ? getDeviceLanguage() : language);
  }
});

export function setAppearance(appearance: AppearanceSetting): void {
  useSettingsStore.setState({appearance});
}

export function setLanguage(language: LanguageSetting): void {
  useSettingsStore.setState({language});
}
