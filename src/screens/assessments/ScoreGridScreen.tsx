import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/states/EmptyState';
import {IconButton} from '../../components/base/IconButton';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {Edit2, Trash} from '../../constants/icons';
import {useAssessment} from '../../hooks/useAssessments';
import type {ScreenProps} from '../../types/navigation';
import {ScoreGrid} from './components/ScoreGrid';
import {ScoreSummaryBar} from './components/ScoreSummaryBar';
import {describeAssessment} from './describeAssessment';

export function ScoreGridScreen({route}: ScreenProps<'ScoreGrid'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {assessmentId} = route.params;
  const {data: assessment} = useAssessment(assessmentId);
  if (!assessment) {
    return (
      <Screen>
        <ScreenHeader hasBackButton title={t('common.tabs.Assessments')} />
        <ScreenScrollView>
          <EmptyState badge={Trash} title={t('assessments.grid.deleted')} />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={assessment.title}
        subtitle={describeAssessment(assessment)}
        actions={
          <IconButton
            icon={Edit2}
            label={t('assessments.edit')}
            onPress={() =>
              navigation.navigate('AssessmentForm', {assessmentId})
            }
          />
        }>
        <ScoreSummaryBar assessmentId={assessmentId} />
      </ScreenHeader>
      <ScoreGrid assessment={assessment} />
    </Screen>
  );
}
