import {sumLogs, type CountedLog} from '../../domain/monthRecord';
import {QURAN_PAGE_COUNT} from '../../domain/quranProgress';
import {i18n} from '../../i18n';

export function formatQuranPages(pages: number): string {
  return pages > QURAN_PAGE_COUNT
    ? i18n.t('today.pageCount', {count: pages})
    : i18n.t('myRamadan.quran.pages', {pages, total: QURAN_PAGE_COUNT});
}

export function formatLogTotals(logs: CountedLog[]): string {
  const {logCount, coins} = sumLogs(logs);
  return [
    i18n.t('myRamadan.activityCount', {count: logCount}),
    i18n.t('myRamadan.coinCount', {count: coins}),
  ].join(' · ');
}
