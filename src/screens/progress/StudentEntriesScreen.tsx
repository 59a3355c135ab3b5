import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/base/Banner';
import {CachedDataBanner} from '../../components/states/CachedDataBanner';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryContent} from '../../components/states/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {Lock} from '../../constants/icons';
import {useStudentDashboard, useStudentLogs} from '../../hooks/useReview';
import type {ReviewedLog} from '../../services/review';
import type {ScreenProps} from '../../types/navigation';
import {EntryDayCard} from './components/EntryDayCard';
import {VoidLogSheet} from './components/VoidLogSheet';

export function StudentEntriesScreen({route}: ScreenProps<'StudentEntries'>) {
  const {t} = useTranslation();
  const {studentId} = route.params;
  const {data: dashboard} = useStudentDashboard(studentId);
  const logsQuery = useStudentLogs(studentId);
  const [logToVoid, setLogToVoid] = useState<ReviewedLog | null>(null);
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('progress.entries.title')}
        subtitle={dashboard?.student.displayName}
      />
      <ScreenScrollView onRefresh={logsQuery.refetch}>
        <CachedDataBanner query={logsQuery} />
        {dashboard?.resultsFinal && (
          <Banner
            tone="info"
            icon={Lock}
            message={t('progress.entries.resultsFinal')}
          />
        )}
        <QueryContent query={logsQuery}>
          {logs =>
            logs.length === 0 ? (
              <EmptyState
                title={t('progress.entries.emptyTitle')}
                message={t('progress.entries.emptyMessage')}
              />
            ) : (
              [...new Set(logs.map(log => log.activityDate))].map(
                (date, index) => (
                  <EntryDayCard
                    key={date}
                    date={date}
                    logs={logs.filter(log => log.activityDate === date)}
                    isInitiallyExpanded={index === 0}
                    onVoid={dashboard?.resultsFinal ? undefined : setLogToVoid}
                  />
                ),
              )
            )
          }
        </QueryContent>
      </ScreenScrollView>
      {logToVoid && (
        <VoidLogSheet
          studentId={studentId}
          log={logToVoid}
          clubCoins={dashboard?.wallet.clubCoins}
          onClose={() => setLogToVoid(null)}
        />
      )}
    </Screen>
  );
}
