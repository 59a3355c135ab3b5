import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {getClubName} from '../../../i18n/clubs';
import type {ConfirmationRequest} from '../hooks/useStudentForm';
import {ConversionSummary} from './ConversionSummary';

export function StudentConfirmationSheet({
  confirmation,
  fields,
  resolve,
}: ConfirmationRequest) {
  const {t} = useTranslation();
  const {displayName: name, email} = fields;
  const handlers = {
    onConfirm: () => resolve(true),
    onClose: () => resolve(false),
  };
  switch (confirmation.kind) {
    case 'sibling':
      return (
        <ConfirmSheet
          title={t('students.sibling.title')}
          message={t('students.sibling.message', {
            email,
            names: confirmation.siblingNames.join(
              t('students.sibling.separator'),
            ),
          })}
          confirmLabel={t('students.sibling.confirm')}
          {...handlers}
        />
      );
    case 'clubChange':
      return (
        <ConfirmSheet
          title={t('students.clubChange.title', {
            club: getClubName(fields.clubId),
          })}
          message={t(
            confirmation.conversion
              ? 'students.clubChange.message'
              : 'students.clubChange.noConversion',
            {name},
          )}
          confirmLabel={t('students.clubChange.confirm')}
          {...handlers}>
          {confirmation.conversion && (
            <ConversionSummary
              clubId={confirmation.previousClubId}
              conversion={confirmation.conversion}
            />
          )}
        </ConfirmSheet>
      );
    case 'deactivation':
      return (
        <ConfirmSheet
          isDestructive
          title={t('students.deactivate.title', {name})}
          message={t('students.deactivate.message')}
          confirmLabel={t('students.deactivate.confirm')}
          {...handlers}
        />
      );
  }
}
