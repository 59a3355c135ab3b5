import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useDeleteSchool} from '../../../hooks/useSchools';
import type {School} from '../../../services/schools';
import {notifySuccess} from '../../../services/toast';

type DeleteSchoolSheetProps = {school: School; onClose: () => void};

export function DeleteSchoolSheet({school, onClose}: DeleteSchoolSheetProps) {
  const {t} = useTranslation();
  const deletion = useDeleteSchool();

  function deleteSchool() {
    deletion.mutate(school.id, {
      onSuccess: () => {
        notifySuccess(t('settings.schools.deleted'));
        onClose();
      },
    });
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('settings.schools.deleteTitle', {name: school.name})}
      message={t('settings.schools.deleteMessage')}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deleteSchool}
      onClose={onClose}
    />
  );
}
