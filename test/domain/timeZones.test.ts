import {
  formatUtcOffset,
  getTimeZoneLabel,
  searchTimeZones,
} from '../../src/domain/timeZones';

const newYork = {
  name: 'America/New_York',
  country: 'United States',
  utcOffsetMinutes: -300,
};
const jakarta = {
  name: 'Asia/Jakarta',
  country: 'Indonesia',
  utcOffsetMinutes: 420,
};

it.each([
  [0, 'UTC+0'],
  [345, 'UTC+5:45'],
  [-210, 'UTC-3:30'],
])('formats an offset of %i minutes as %s', (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});

it.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['UTC', 'UTC'],
  ['Etc/GMT-3', 'UTC+3'],
])('names %s as %s', (name, expected) => {
  expect(getTimeZoneLabel(name)).toBe(expected);
});

it.each([' NEW york ', 'united states', 'utc -5'])(
  'finds a time zone by %p',
  search => {
    expect(searchTimeZones([newYork, jakarta], search, [])).toEqual([newYork]);
  },
);

it('lists a pinned time zone first and once', () => {
  const pinnedNames = [jakarta.name, jakarta.name];

  expect(searchTimeZones([newYork, jakarta], '', pinnedNames)).toEqual([
    jakarta,
    newYork,
  ]);
});
