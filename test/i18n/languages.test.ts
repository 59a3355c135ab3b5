import {matchLanguage} from '../../src/i18n/languages';

it.each([
  ['ar-SA', 'ar'],
  ['ar-EG-u-nu-arab', 'ar'],
  ['id-ID', 'id'],
  ['en-IN', 'en'],
  ['ml-IN', 'en'],
])('matches the locale %s to %s', (locale, expectedLanguage) => {
  expect(matchLanguage(locale)).toBe(expectedLanguage);
});
