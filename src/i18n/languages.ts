/** Each language's name is written in that language. */
export const languageNames = {
  en: 'English',
  ar: 'العربية',
  id: 'Bahasa Indonesia',
} as const;

export type Language = keyof typeof languageNames;

export const languages = Object.keys(languageNames) as Language[];

/** Returns the supported language of a BCP 47 `locale`, or English. */
export function matchLanguage(locale: string): Language {
  const [languageCode] = locale.split('-');
  return languages.find(language => language === languageCode) ?? 'en';
}

export function getDeviceLanguage(): Language {
  return matchLanguage(new Intl.DateTimeFormat().resolvedOptions().locale);
}
