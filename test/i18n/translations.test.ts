import {ar} from '../../translations/ar';
import {en} from '../../translations/en';
import {id} from '../../translations/id';

const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|many|other)$/;

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPluralKeys(key: string, language: string): string[] {
  const match = PLURAL_SUFFIX.exec(key);
  if (!match) {
    return [key];
  }
  const rules = new Intl.PluralRules(language, {
    type: match[1] ? 'ordinal' : 'cardinal',
  });
  return rules
    .resolvedOptions()
    .pluralCategories.map(category =>
      key.replace(PLURAL_SUFFIX, `$1_${category}`),
    );
}

/** Leaves out `count`, which some plural forms spell as a word. */
function listPlaceholders(translation: object): Set<string> {
  return new Set(
    flattenTexts(translation).map(([key, text]) => {
      const names = [...new Set(text.match(/(?<=\{\{)\w+/g))].filter(
        name => name !== 'count',
      );
      return `${key.replace(PLURAL_SUFFIX, '')}: ${names.sort()}`;
    }),
  );
}

describe.each(Object.entries({en, ar, id}))('%s', (language, translation) => {
  const texts = new Map(flattenTexts(translation));

  it('has every key, in each plural form of the language', () => {
    const expectedKeys = flattenTexts(en).flatMap(([key]) =>
      listPluralKeys(key, language),
    );

    expect(expectedKeys.filter(key => !texts.get(key))).toEqual([]);
  });
});

describe.each(Object.entries({ar, id}))('%s', (_, translation) => {
  it('uses the keys and placeholders of the English texts', () => {
    const expectedPlaceholders = listPlaceholders(en);

    expect(
      [...listPlaceholders(translation)].filter(
        entry => !expectedPlaceholders.has(entry),
      ),
    ).toEqual([]);
  });
});
