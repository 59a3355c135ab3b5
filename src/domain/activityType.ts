import type {AwardRule} from './coinAward';
import type {LocalDate} from './localDate';

export interface ActivityType extends Omit<AwardRule, 'coins'> {
  code: string;
  label: string;
  /** The first date that can be logged. */
  availableFrom: LocalDate | null;
  /** The first date that can no longer be logged. */
  retiredFrom: LocalDate | null;
  /** In date order. The first value also covers earlier dates. */
  coinValues: {effectiveFrom: LocalDate; coins: number}[];
}

export function isAvailableOn(
  {availableFrom, retiredFrom}: ActivityType,
  date: LocalDate,
): boolean {
  return (
    (availableFrom === null || availableFrom <= date) &&
    (retiredFrom === null || date < retiredFrom)
  );
}

/** Returns the limits and the coin value that are in force on `date`. */
export function getAwardRule(
  activityType: ActivityType,
  date: LocalDate,
): AwardRule {
  const {maxPerDay, maxCoinsPerDay, needsQuantity, coinValues} = activityType;
  const coinValue =
    coinValues.filter(value => value.effectiveFrom <= date).at(-1) ??
    coinValues[0];
  return {
    maxPerDay,
    maxCoinsPerDay,
    needsQuantity,
    coins: coinValue?.coins ?? 0,
  };
}
