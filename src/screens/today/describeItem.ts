import type {ChecklistItem} from '../../domain/checklist';
import {i18n} from '../../i18n';

/** Returns the two parts of an activity row's subtitle. */
export function describeItem(
  typeCode: string,
  {rule, totals, isComplete}: ChecklistItem,
): {progress: string | null; coins: string} {
  const hasLogs = totals.logCount > 0;
  const earnedCoins = i18n.t('today.coinCount', {count: totals.coins});
  if (rule.needsQuantity) {
    if (!hasLogs) {
      return {
        progress: null,
        coins: i18n.t('today.item.coinsPerPage', {count: rule.coins}),
      };
    }
    return {
      progress: i18n.t('today.pageCount', {count: totals.quantity}),
      coins:
        rule.maxCoinsPerDay === null
          ? earnedCoins
          : i18n.t('today.item.coinsOfCap', {
              coins: totals.coins,
              max: rule.maxCoinsPerDay,
            }),
    };
  }
  if (rule.maxPerDay > 1) {
    return {
      progress: i18n.t('today.item.logsOfLimit', {
        logCount: totals.logCount,
        max: rule.maxPerDay,
      }),
      coins: isComplete
        ? earnedCoins
        : i18n.t('today.item.coinsEach', {count: rule.coins}),
    };
  }
  return hasLogs
    ? {
        progress: i18n.t(
          typeCode === 'fast' ? 'today.item.fasted' : 'today.item.done',
        ),
        coins: earnedCoins,
      }
    : {progress: null, coins: i18n.t('today.coinCount', {count: rule.coins})};
}
