import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useDeleteAssessment} from '../../../hooks/useAssessments';
import type {Assessment} from '../../../services/assessments';

type DeleteAssessmentSheetProps = {assessment: Assessment; onClose: () => void};

export function DeleteAssessmentSheet({
  assessment,
  onClose,
}: DeleteAssessmentSheetProps) {
  const {t} = useTranslation();
  const mutation = useDeleteAssessment();
  return (
    <ConfirmSheet
      isDestructive
      title={t('assessments.delete.title', {title: assessment.title})}
      message={t('assessments.delete.message')}
      confirmLabel={t('common.delete')}
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate(assessment.id)}
      onClose={onClose}
    />
  );
}
