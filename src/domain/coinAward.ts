export const MIN_QUANTITY = 1;
/** The page count of the Quran. */
export const MAX_QUANTITY = 604;

/** An activity type's coin value and limits on one date. */
export interface AwardRule {
  coins: number;
  maxPerDay: number;
  maxCoinsPerDay: number | null;
  needsQuantity: boolean;
}

export interface CoinAward {
  coinsAwarded: number;
  rejectReason: 'daily_limit' | 'invalid_quantity' | null;
}

export function isValidQuantity(quantity: number | null): quantity is number {
  return (
    quantity !== null &&
    Number.isInteger(quantity) &&
    quantity >= MIN_QUANTITY &&
    quantity <= MAX_QUANTITY
  );
}

function getRemainingCoins(rule: AwardRule, earlierAwards: number[]): number {
  return earlierAwards.reduce(
    (remainingCoins, coins) => remainingCoins - coins,
    rule.maxCoinsPerDay ?? Infinity,
  );
}

export function isDailyLimitReached(
  rule: AwardRule,
  earlierAwards: number[],
): boolean {
  return (
    earlierAwards.length >= rule.maxPerDay ||
    getRemainingCoins(rule, earlierAwards) <= 0
  );
}

/**
 * Calculates the award of a new log. `earlierAwards` holds the coins of each
 * counted log with the same type and activity date.
 */
export function calculateCoinAward(
  rule: AwardRule,
  earlierAwards: number[],
  quantity: number | null,
): CoinAward {
  const unitCount = rule.needsQuantity ? quantity : 1;
  if (!isValidQuantity(unitCount)) {
    return {coinsAwarded: 0, rejectReason: 'invalid_quantity'};
  }
  if (isDailyLimitReached(rule, earlierAwards)) {
    return {coinsAwarded: 0, rejectReason: 'daily_limit'};
  }
  return {
    coinsAwarded: Math.min(
      rule.coins * unitCount,
      getRemainingCoins(rule, earlierAwards),
    ),
    rejectReason: null,
  };
}
