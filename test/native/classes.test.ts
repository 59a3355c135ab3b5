import {Platform} from 'react-native';
import {hyphenatedWords, literalClasses, styledComponents} from './classUsage';

type Rule = {warnings?: {property: string}[]};

const rules: Record<string, Rule> = require(
  `../../build/styles-${Platform.OS}.json`,
).rules;
const usedWords = new Set([...literalClasses, ...hyphenatedWords]);

function listUsedClasses(isMatch: (rule: Rule) => boolean): string[] {
  return Object.entries(rules)
    .filter(([className, rule]) => usedWords.has(className) && isMatch(rule))
    .map(([className]) => className);
}

test('the scan finds the classes in the source', () => {
  expect(literalClasses).toEqual(
    expect.arrayContaining(['flex-1', 'active:opacity-70']),
  );
});

test('every class compiles to a native rule', () => {
  expect(literalClasses.filter(className => !rules[className])).toEqual([]);
});

test('no class has a declaration that only a browser supports', () => {
  const isVendorPrefixed = (property: string) => property.startsWith('-');

  const classNames = listUsedClasses(({warnings = []}) =>
    warnings.some(({property}) => !isVendorPrefixed(property)),
  );

  expect(classNames).toEqual([]);
});

// NativeWind also compiles border-s and border-e to physical sides, which Arabic does not mirror.
test('no class styles only the left or only the right side', () => {
  const classNames = listUsedClasses(rule => {
    const json = JSON.stringify(rule);
    return /left\w*":/i.test(json) !== /right\w*":/i.test(json);
  });

  expect(classNames).toEqual([]);
});

test('no component of a package other than react-native receives a className', () => {
  const packageComponents = styledComponents.filter(
    ({moduleName = '.'}) =>
      !moduleName.startsWith('.') && moduleName !== 'react-native',
  );

  expect(packageComponents).toEqual([]);
});
