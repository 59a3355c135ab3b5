import {calculateQuranProgress} from '../../src/domain/quranProgress';
import {RAMADAN_2027} from '../support/prayerFixtures';

function calculateProgress(
  quantity: number,
  today: string,
  typeCode = 'quran',
) {
  const log = {
    typeCode,
    activityDate: '2027-02-08',
    quantity,
    coinsAwarded: 50,
  };
  return calculateQuranProgress(RAMADAN_2027, [log], today);
}

it('spreads the remaining pages over the remaining days, rounding up', () => {
  expect(calculateProgress(212, '2027-02-19').requiredPagesPerDay).toBe(21);
});

it('requires every remaining page on the last day', () => {
  expect(calculateProgress(590, '2027-03-09').requiredPagesPerDay).toBe(14);
});

it('has no daily target after the season', () => {
  expect(calculateProgress(590, '2027-03-10').requiredPagesPerDay).toBeNull();
});

it('counts a completion at 604 pages', () => {
  expect(calculateProgress(604, '2027-02-19')).toEqual({
    pagesRead: 604,
    completionCount: 1,
    requiredPagesPerDay: null,
  });
});

it('ignores the quantities of other activity types', () => {
  expect(calculateProgress(40, '2027-02-19', 'hadith').pagesRead).toBe(0);
});
