import {parseScore} from '../../src/domain/score';

it.each([
  ['17', '17'],
  ['14,5', '14.5'],
  [' 14.50 ', '14.5'],
  ['١٤٫٥', '14.5'],
  ['۱۲', '12'],
  ['0', '0'],
  ['20', '20'],
  ['8.07', '8.07'],
])('reads %j as the score %s', (text, expectedScore) => {
  expect(parseScore(text, 20)).toEqual({score: expectedScore, error: null});
});

it('reads a blank as no score instead of zero', () => {
  expect(parseScore(' ', 20)).toEqual({score: null, error: null});
});

it.each(['21', '20.01', '-1', '1e1', '1,2,3', '.'])(
  'refuses %j as out of range',
  text => {
    expect(parseScore(text, 20).error).toBe('outOfRange');
  },
);

it('refuses a third decimal instead of rounding it', () => {
  expect(parseScore('14.125', 20).error).toBe('tooManyDecimals');
});
