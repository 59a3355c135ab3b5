import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CachedDataBanner} from '../../components/states/CachedDataBanner';
import {CardList} from '../../components/lists/CardList';
import {Chip} from '../../components/base/Chip';
import {ChipRow} from '../../components/base/ChipRow';
import {ExportResultsButton} from '../../components/admin/ExportResultsButton';
import {QueryContent} from '../../components/states/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {SettingsButton} from '../../components/admin/SettingsButton';
import {SkeletonBlock, SkeletonRows} from '../../components/states/Skeleton';
import {StudentRow} from '../../components/admin/StudentRow';
import {getRamadanDay} from '../../domain/season';
import {
  useInactiveStudents,
  useProgress,
  useRefreshProgress,
} from '../../hooks/useProgress';
import {useSession} from '../../hooks/useSession';
import {formatDate} from '../../i18n/dates';
import type {InactivePeriod, ProgressFilters} from '../../services/progress';
import {ProgressEmptyState} from './components/ProgressEmptyState';
import {ProgressOverview} from './components/ProgressOverview';
import {SchoolClassChips} from '../../components/admin/SchoolClassChips';

export function ProgressScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {institutionName} = useSession().profile;
  const [filters, setFilters] = useState<ProgressFilters>({});
  const [period, setPeriod] = useState<InactivePeriod>(1);
  const progressQuery = useProgress(filters);
  const inactiveQuery = useInactiveStudents(filters, period);
  const refreshProgress = useRefreshProgress();
  const progress = progressQuery.data;
  const day = progress?.participation?.ramadanDay;
  const isFiltered = Boolean(filters.schoolId ?? filters.className);
  const canFilter =
    !progressQuery.isLoadingError && progress?.activeStudentCount !== 0;

  function describeLastLog(date: string | null) {
    if (!progress || date === null) {
      return t('progress.inactive.neverLogged');
    }
    const lastDay = getRamadanDay(progress.season, date);
    return lastDay
      ? t('progress.inactive.lastLoggedDay', {day: lastDay})
      : t('progress.inactive.lastLoggedDate', {
          date: formatDate(date, 'dayMonth'),
        });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.Progress')}
        subtitle={
          day
            ? `${institutionName} · ${t('progress.day', {day})}`
            : institutionName
        }
        actions={
          <>
            <ExportResultsButton season={progress?.season} />
            <SettingsButton />
          </>
        }
      />
      <CardList
        items={(progress?.inactive && inactiveQuery.data) ?? []}
        getKey={student => student.id}
        renderRow={student => (
          <StudentRow
            student={student}
            details={[
              student.className,
              describeLastLog(student.lastLoggedDate),
            ]}
            onPress={() =>
              navigation.navigate('StudentDashboard', {studentId: student.id})
            }
          />
        )}
        header={
          <>
            <CachedDataBanner query={progressQuery} />
            {(isFiltered || canFilter) && (
              <ChipRow>
                <Chip
                  label={t('common.all')}
                  isSelected={!isFiltered}
                  onPress={() => setFilters({})}
                />
                <SchoolClassChips filters={filters} onChange={setFilters} />
              </ChipRow>
            )}
            {progress && progress.activeStudentCount > 0 && (
              <ProgressOverview
                progress={progress}
                period={period}
                onChangePeriod={setPeriod}
              />
            )}
          </>
        }
        placeholder={
          <QueryContent
            query={progressQuery}
            skeleton={
              <>
                <SkeletonBlock className="h-32 rounded-3xl" />
                <SkeletonBlock className="h-52 rounded-3xl" />
                <SkeletonRows rowCount={4} />
              </>
            }>
            {loadedProgress => (
              <ProgressEmptyState
                progress={loadedProgress}
                period={period}
                isFiltered={isFiltered}
              />
            )}
          </QueryContent>
        }
        pagedQuery={inactiveQuery}
        onRefresh={refreshProgress}
      />
    </Screen>
  );
}
