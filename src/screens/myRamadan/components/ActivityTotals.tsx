import {useTranslation} from 'react-i18next';
import {ActivityIcon} from '../../../components/activities/ActivityIcon';
import {AppText} from '../../../components/base/AppText';
import {Card} from '../../../components/base/Card';
import {EmptyState} from '../../../components/states/EmptyState';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {SectionHeader} from '../../../components/base/SectionHeader';
import {sumLogs, type CountedLog} from '../../../domain/monthRecord';
import {getActivityName} from '../../../i18n/activities';
import {
  selectActivityTypes,
  useStudentStore,
} from '../../../store/studentStore';
import {formatLogTotals} from '../formatTotals';

export function ActivityTotals({logs}: {logs: CountedLog[]}) {
  const {t} = useTranslation();
  const activityTypes = useStudentStore(selectActivityTypes);
  if (logs.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          title={t('myRamadan.noActivities')}
          message={t('myRamadan.noActivitiesMessage')}
        />
      </Card>
    );
  }
  const typeTotals = activityTypes
    .map(type => ({
      type,
      ...sumLogs(logs.filter(log => log.typeCode === type.code)),
    }))
    .filter(({logCount}) => logCount > 0);
  return (
    <>
      <SectionHeader title={t('myRamadan.totals')}>
        <AppText variant="caption" color="muted">
          {formatLogTotals(logs)}
        </AppText>
      </SectionHeader>
      <RowGroup>
        {typeTotals.map(({type, logCount, quantity, coins}) => (
          <ListRow
            key={type.code}
            leading={<ActivityIcon typeCode={type.code} size={40} />}
            title={getActivityName(type)}
            subtitle={
              type.needsQuantity
                ? t('today.pageCount', {count: quantity})
                : t('myRamadan.logCount', {count: logCount})
            }
            value={t('myRamadan.coinCount', {count: coins})}
          />
        ))}
      </RowGroup>
    </>
  );
}
