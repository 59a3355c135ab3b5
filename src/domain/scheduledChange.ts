import {getAwardRule, isAvailableOn, type ActivityType} from './activityType';
import {addCalendarDays, type LocalDate} from './localDate';

export type ScheduledChange = {
  kind: 'start' | 'retirement' | 'coins';
  coins: number;
};

/** Returns how `activityType` differs tomorrow, with tomorrow's coins, or null if it does not. */
export function getScheduledChange(
  activityType: ActivityType,
  today: LocalDate,
): ScheduledChange | null {
  const tomorrow = addCalendarDays(today, 1);
  const {coins} = getAwardRule(activityType, tomorrow);
  const isAvailableToday = isAvailableOn(activityType, today);
  if (isAvailableToday !== isAvailableOn(activityType, tomorrow)) {
    return {kind: isAvailableToday ? 'retirement' : 'start', coins};
  }
  return coins === getAwardRule(activityType, today).coins
    ? null
    : {kind: 'coins', coins};
}
