import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {useAssessment} from '../../hooks/useAssessments';
import type {ScreenProps} from '../../types/navigation';
import {AssessmentForm} from './components/AssessmentForm';

export function AssessmentFormScreen({route}: ScreenProps<'AssessmentForm'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const assessmentId = route.params?.assessmentId;
  const {data: assessment} = useAssessment(assessmentId);
  const isNew = assessmentId === undefined;
  const isDeleted = !isNew && assessment === null;

  useEffect(() => {
    if (isDeleted) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [isDeleted, navigation]);

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t(isNew ? 'assessments.form.newTitle' : 'assessments.edit')}
      />
      {isNew && <AssessmentForm />}
      {assessment && <AssessmentForm assessment={assessment} />}
    </Screen>
  );
}
