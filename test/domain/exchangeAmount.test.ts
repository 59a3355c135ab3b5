import {
  listAmountPresets,
  parseExchangeAmount,
} from '../../src/domain/exchangeAmount';

const limits = {minimum: 10, balance: 75};

describe('parseExchangeAmount', () => {
  it.each([
    ['10', 10],
    ['75', 75],
    [' ١٢ ', 12],
  ])('accepts %j', (text, amount) => {
    expect(parseExchangeAmount(text, limits)).toEqual({amount, error: null});
  });

  it.each([
    [' ', 'empty'],
    ['12.5', 'notWholeNumber'],
    ['-20', 'notWholeNumber'],
    ['9', 'belowMinimum'],
    ['76', 'aboveBalance'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseExchangeAmount(text, limits)).toEqual({amount: null, error});
  });
});

describe('listAmountPresets', () => {
  it('rounds half of an odd balance down', () => {
    expect(listAmountPresets(limits)).toContainEqual({
      kind: 'half',
      amount: 37,
      isAllowed: true,
    });
  });

  it('allows only the presets within the limits', () => {
    const presets = listAmountPresets({minimum: 10, balance: 15});

    expect(
      presets.filter(preset => preset.isAllowed).map(preset => preset.amount),
    ).toEqual([10, 15]);
  });
});
