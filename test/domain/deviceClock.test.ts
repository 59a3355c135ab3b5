import {minutesToMilliseconds} from 'date-fns/minutesToMilliseconds';

import {getCorrectedDate} from '../../src/domain/deviceClock';

test.each([
  ['a clock that is a day slow', '12:00', 24 * 60, '2027-02-20'],
  ['a clock that is fast across midnight', '00:30', -60, '2027-02-18'],
  ['an hour of offset within one date', '12:00', 60, null],
  ['two minutes of drift at midnight', '23:59', 2, null],
])('getCorrectedDate for %s', (_name, time, offsetMinutes, expected) => {
  expect(
    getCorrectedDate(
      new Date(`2027-02-19T${time}`),
      minutesToMilliseconds(offsetMinutes),
    ),
  ).toBe(expected);
});
