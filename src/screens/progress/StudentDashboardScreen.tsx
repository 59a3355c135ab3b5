import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/base/Avatar';
import {Banner} from '../../components/base/Banner';
import {CachedDataBanner} from '../../components/states/CachedDataBanner';
import {ListRow} from '../../components/lists/ListRow';
import {QueryContent} from '../../components/states/QueryContent';
import {RowGroup} from '../../components/lists/RowGroup';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {SkeletonBlock, SkeletonRows} from '../../components/states/Skeleton';
import {StudentDashboard} from '../../components/dashboard/StudentDashboard';
import {TaskSquare, UserRemove} from '../../constants/icons';
import {useStudentDashboard} from '../../hooks/useReview';
import type {ScreenProps} from '../../types/navigation';
import {StudentDetails} from './components/StudentDetails';

export function StudentDashboardScreen({
  route,
}: ScreenProps<'StudentDashboard'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {studentId} = route.params;
  const dashboardQuery = useStudentDashboard(studentId);
  const profile = dashboardQuery.data?.student;
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={profile?.displayName ?? t('progress.student.title')}
        subtitle={
          profile?.className
            ? t('assessments.grid.className', {className: profile.className})
            : undefined
        }
        actions={
          profile && (
            <Avatar
              name={profile.displayName}
              clubId={profile.clubId}
              size={44}
            />
          )
        }
      />
      <ScreenScrollView onRefresh={dashboardQuery.refetch}>
        <CachedDataBanner query={dashboardQuery} />
        <QueryContent
          query={dashboardQuery}
          skeleton={
            <>
              <SkeletonBlock className="h-52 rounded-3xl" />
              <SkeletonRows rowCount={4} />
            </>
          }>
          {({
            student,
            season,
            today,
            wallet,
            totalActivities,
            streak,
            scores,
          }) => (
            <>
              {!student.active && (
                <Banner
                  tone="info"
                  icon={UserRemove}
                  message={t('progress.student.deactivated')}
                />
              )}
              <StudentDashboard
                season={season}
                today={today}
                wallet={wallet}
                totalActivities={totalActivities}
                streak={streak}
                scores={scores}
              />
              <RowGroup>
                <ListRow
                  icon={TaskSquare}
                  title={t('progress.student.reviewEntries')}
                  subtitle={t('progress.student.reviewEntriesDetail')}
                  onPress={() =>
                    navigation.navigate('StudentEntries', {studentId})
                  }
                />
              </RowGroup>
              <StudentDetails student={student} />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
