import {mayBelongToLastNight} from '../../src/domain/nightPrayer';

test.each([
  ['isha', '00:00', true],
  ['taraweeh', '04:59', true],
  ['isha', '05:00', false],
  ['isha', '23:59', false],
  ['fajr', '04:30', false],
])('mayBelongToLastNight for %s at %s is %s', (typeCode, time, expected) => {
  expect(mayBelongToLastNight(typeCode, new Date(`2027-02-12T${time}`))).toBe(
    expected,
  );
});
