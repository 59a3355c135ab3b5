import {
  parseDecimalNumber,
  parseWholeNumber,
} from '../../src/domain/numberInput';

describe('parseWholeNumber', () => {
  it.each(['12', ' 12 ', '١٢', '۱۲'])('reads "%s" as 12', text => {
    expect(parseWholeNumber(text)).toBe(12);
  });

  it.each(['', ' ', '1.5', '-3', '1e3', '1 2', 'ten'])('refuses "%s"', text => {
    expect(parseWholeNumber(text)).toBeNull();
  });
});

describe('parseDecimalNumber', () => {
  it.each(['14.5', '14,5', ' 14.50 ', '١٤٫٥', '۱۴٫۵'])(
    'reads "%s" as 14.5',
    text => {
      expect(parseDecimalNumber(text)).toBe(14.5);
    },
  );

  it.each(['', '.', '1.2.3', '1,000.5', '-1', 'Infinity'])(
    'refuses "%s"',
    text => {
      expect(parseDecimalNumber(text)).toBeNull();
    },
  );
});
