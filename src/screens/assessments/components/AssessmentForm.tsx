import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/base/Banner';
import {Button} from '../../../components/base/Button';
import {Card} from '../../../components/base/Card';
import {DateField} from '../../../components/fields/DateField';
import {FormErrorBanner} from '../../../components/fields/FormErrorBanner';
import {FormScrollView} from '../../../components/layout/FormScrollView';
import {FormTextField} from '../../../components/fields/FormTextField';
import {IconDisc} from '../../../components/base/IconDisc';
import {SelectField} from '../../../components/fields/SelectField';
import {listClubOptions} from '../../../components/admin/studentOptions';
import {UnsavedChangesGuard} from '../../../components/fields/UnsavedChangesGuard';
import {CloudCross, People, Trash} from '../../../constants/icons';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {Assessment} from '../../../services/assessments';
import {MAX_TITLE_LENGTH} from '../../../validation/assessment';
import {useAssessmentForm} from '../hooks/useAssessmentForm';
import {DeleteAssessmentSheet} from './DeleteAssessmentSheet';

export function AssessmentForm({assessment}: {assessment?: Assessment}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const {control, submitForm, isSaving, hasChanges} =
    useAssessmentForm(assessment);
  const club = useController({control, name: 'clubId'});
  const date = useController({control, name: 'date'});
  const allClubsOption = {
    value: null,
    label: t('assessments.allClubs'),
    leading: <IconDisc icon={People} size={36} />,
  };
  return (
    <FormScrollView
      footer={
        <>
          <FormErrorBanner control={control} />
          <Button
            label={t(assessment ? 'common.save' : 'assessments.form.create')}
            isDisabled={!isOnline}
            isLoading={isSaving}
            onPress={submitForm}
          />
          {assessment && (
            <Button
              variant="destructive"
              icon={Trash}
              label={t('assessments.delete.action')}
              isDisabled={!isOnline || isSaving}
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
        </>
      }>
      {!isOnline && (
        <Banner icon={CloudCross} message={t('common.changesNeedConnection')} />
      )}
      <Card className="gap-1">
        <FormTextField
          control={control}
          name="title"
          label={t('assessments.form.title')}
          placeholder={t('assessments.form.titlePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
        />
        <SelectField<number | null>
          label={t('assessments.form.club')}
          options={[allClubsOption, ...listClubOptions()]}
          value={club.field.value}
          onChange={club.field.onChange}
          error={club.fieldState.error?.message}
        />
        <DateField
          label={t('assessments.form.date')}
          value={date.field.value}
          onChange={date.field.onChange}
          error={date.fieldState.error?.message}
        />
        <FormTextField
          control={control}
          name="maxScore"
          label={t('assessments.form.maxScore')}
          placeholder={t('assessments.form.maxScorePlaceholder')}
          inputMode="numeric"
        />
      </Card>
      <UnsavedChangesGuard hasChanges={hasChanges} />
      {assessment && isConfirmingDelete && (
        <DeleteAssessmentSheet
          assessment={assessment}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormScrollView>
  );
}
