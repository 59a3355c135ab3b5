import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useToday} from '../../../hooks/useToday';
import {logActivity} from '../logActions';
import type {LogSheetProps} from '../types';

/** "No" only closes the sheet: nothing about a missed fast is stored. */
export function FastSheet({activityType, date, onClose}: LogSheetProps) {
  const {t} = useTranslation();
  const day = useToday() === date ? 'today' : 'yesterday';
  return (
    <ConfirmSheet
      title={t(`today.fastSheet.${day}Title`)}
      message={t('today.fastSheet.message')}
      confirmLabel={t('today.fastSheet.yes')}
      cancelLabel={t('today.fastSheet.no')}
      onConfirm={() => {
        logActivity({typeCode: activityType.code, activityDate: date});
        onClose();
      }}
      onClose={onClose}
    />
  );
}
