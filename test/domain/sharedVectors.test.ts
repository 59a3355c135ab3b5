import {calculateCoinAward} from '../../src/domain/coinAward';
import {getRamadanDay} from '../../src/domain/season';
import {calculateStreak} from '../../src/domain/streak';
import {getUndoDeadline} from '../../src/domain/undoWindow';
import coinAwardVectors from '../../test-vectors/coin-award.json';
import ramadanDayVectors from '../../test-vectors/ramadan-day.json';
import streakVectors from '../../test-vectors/streak.json';
import undoWindowVectors from '../../test-vectors/undo-window.json';

describe('getRamadanDay', () => {
  test.each(ramadanDayVectors)('$name', ({season, date, expected}) => {
    expect(getRamadanDay(season, date)).toBe(expected);
  });
});

describe('calculateCoinAward', () => {
  test.each(coinAwardVectors)(
    '$name',
    ({activityType, earlierAwards, quantity, expected}) => {
      expect(calculateCoinAward(activityType, earlierAwards, quantity)).toEqual(
        expected,
      );
    },
  );
});

describe('calculateStreak', () => {
  test.each(streakVectors)(
    '$name',
    ({season, logCountByDate, today, expected}) => {
      expect(calculateStreak(season, logCountByDate, today)).toEqual(expected);
    },
  );
});

describe('getUndoDeadline', () => {
  test.each(undoWindowVectors)(
    '$name',
    ({clientTime, deletedAt, isSynced, expected}) => {
      const deadline = getUndoDeadline(clientTime, isSynced);

      expect(new Date(deletedAt) <= deadline).toBe(expected);
    },
  );
});
