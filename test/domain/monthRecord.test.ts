import {listDayRecords, sumLogs} from '../../src/domain/monthRecord';
import {RAMADAN_2027} from '../support/prayerFixtures';

function buildLogs(activityDate: string, logCount: number) {
  return Array.from({length: logCount}, () => ({
    typeCode: 'dhikr',
    activityDate,
    quantity: null,
    coinsAwarded: 5,
  }));
}

it('classifies each day by its log count', () => {
  const logs = [...buildLogs('2027-02-08', 3), ...buildLogs('2027-02-09', 2)];
  const days = listDayRecords(RAMADAN_2027, logs, '2027-02-10');
  expect(days.slice(0, 4).map(({status}) => status)).toEqual([
    'streak',
    'partial',
    'empty',
    'future',
  ]);
});

it('renumbers the days after the start date moves', () => {
  const season = {startDate: '2027-02-09', dayCount: 29};
  const days = listDayRecords(season, buildLogs('2027-02-11', 1), '2027-02-11');
  expect(days.find(({isToday}) => isToday)).toMatchObject({
    ramadanDay: 3,
    logCount: 1,
  });
});

it('sums logs without a quantity', () => {
  expect(sumLogs(buildLogs('2027-02-08', 3))).toEqual({
    logCount: 3,
    quantity: 0,
    coins: 15,
  });
});
