import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/base/Button';
import {CachedDataBanner} from '../../components/states/CachedDataBanner';
import {EmptyState} from '../../components/states/EmptyState';
import {IconButton} from '../../components/base/IconButton';
import {QueryContent} from '../../components/states/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {SettingsButton} from '../../components/admin/SettingsButton';
import {SkeletonBlock} from '../../components/states/Skeleton';
import {Add} from '../../constants/icons';
import {useAssessments} from '../../hooks/useAssessments';
import {useScoreSummaries} from '../../hooks/useScores';
import {useSession} from '../../hooks/useSession';
import {AssessmentCard} from './components/AssessmentCard';

const skeletonCards = Array.from({length: 4}, (_, index) => (
  <SkeletonBlock key={index} className="h-[120px] rounded-3xl" />
));

export function AssessmentsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {profile} = useSession();
  const assessmentsQuery = useAssessments();
  const summariesQuery = useScoreSummaries();
  const openForm = () => navigation.navigate('AssessmentForm');
  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.Assessments')}
        subtitle={profile.institutionName}
        actions={
          <>
            <SettingsButton />
            <IconButton
              variant="accent"
              icon={Add}
              label={t('assessments.add')}
              onPress={openForm}
            />
          </>
        }
      />
      <ScreenScrollView
        onRefresh={() =>
          Promise.all([assessmentsQuery.refetch(), summariesQuery.refetch()])
        }>
        <CachedDataBanner query={assessmentsQuery} />
        <QueryContent query={assessmentsQuery} skeleton={skeletonCards}>
          {assessments =>
            assessments.length === 0 ? (
              <EmptyState
                title={t('assessments.emptyTitle')}
                message={t('assessments.emptyMessage')}>
                <Button
                  icon={Add}
                  label={t('assessments.add')}
                  onPress={openForm}
                />
              </EmptyState>
            ) : (
              assessments.map(assessment => (
                <AssessmentCard
                  key={assessment.id}
                  assessment={assessment}
                  onPress={() =>
                    navigation.navigate('ScoreGrid', {
                      assessmentId: assessment.id,
                    })
                  }
                />
              ))
            )
          }
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
