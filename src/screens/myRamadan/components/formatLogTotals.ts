import {sumLogs, type CountedLog} from '../../../domain/monthRecord';
import {i18n} from '../../../i18n';

export function formatLogTotals(logs: CountedLog[]): string {
  const {logCount, coins} = sumLogs(logs);
  return [
    i18n.t('myRamadan.activityCount', {count: logCount}),
    i18n.t('myRamadan.coinCount', {count: coins}),
  ].join(' · ');
}
