import {getSeasonPhase, isLoggableDate} from '../../src/domain/season';

const season = {startDate: '2027-02-08', dayCount: 30};

describe('getSeasonPhase', () => {
  test.each([
    ['2027-02-07', 'before'],
    ['2027-02-08', 'during'],
    ['2027-03-09', 'during'],
    ['2027-03-10', 'after'],
  ])('%s is %s the season', (date, expected) => {
    expect(getSeasonPhase(season, date)).toBe(expected);
  });
});

describe('isLoggableDate', () => {
  test.each([
    ['accepts today', '2027-02-12', '2027-02-12', true],
    ['accepts yesterday', '2027-02-11', '2027-02-12', true],
    ['refuses the day before yesterday', '2027-02-10', '2027-02-12', false],
    ['refuses tomorrow', '2027-02-13', '2027-02-12', false],
    ['refuses yesterday on day 1', '2027-02-07', '2027-02-08', false],
    ['accepts the last day on Eid', '2027-03-09', '2027-03-10', true],
    ['refuses Eid itself', '2027-03-10', '2027-03-10', false],
  ])('%s', (_name, date, today, expected) => {
    expect(isLoggableDate(season, date, today)).toBe(expected);
  });
});
