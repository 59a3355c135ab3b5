import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/base/Banner';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {FormTextField} from '../../../components/fields/FormTextField';
import {LogEntryRow} from '../../../components/activities/LogEntryRow';
import {useVoidLog} from '../../../hooks/useReview';
import {formatDate} from '../../../i18n/dates';
import type {ReviewedLog} from '../../../services/review';
import {notifySuccess} from '../../../services/toast';
import {
  MAX_VOID_REASON_LENGTH,
  voidLogSchema,
} from '../../../validation/voidLog';

type VoidLogSheetProps = {
  studentId: string;
  log: ReviewedLog;
  /** The student's balance, if it is known. */
  clubCoins: number | undefined;
  onClose: () => void;
};

export function VoidLogSheet({
  studentId,
  log,
  clubCoins,
  onClose,
}: VoidLogSheetProps) {
  const {t} = useTranslation();
  const mutation = useVoidLog(studentId, log.id);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(voidLogSchema),
    defaultValues: {reason: ''},
  });
  const submitForm = handleSubmit(({reason}) =>
    mutation.mutate(reason, {
      onSuccess: () => {
        notifySuccess(t('progress.void.done'));
        onClose();
      },
    }),
  );
  return (
    <ConfirmSheet
      isDestructive
      title={t('progress.void.title')}
      message={t('progress.void.message', {
        date: formatDate(log.activityDate, 'weekdayDayMonth'),
      })}
      confirmLabel={t('progress.void.confirm')}
      cancelLabel={t('progress.void.cancel')}
      isLoading={mutation.isPending}
      error={mutation.error}
      onConfirm={submitForm}
      onClose={onClose}>
      <LogEntryRow log={log} typeLabel={log.typeLabel} />
      {clubCoins !== undefined && clubCoins < log.coinsAwarded && (
        <Banner message={t('progress.void.negativeBalance')} />
      )}
      <FormTextField
        control={control}
        name="reason"
        label={t('progress.void.reason')}
        hint={t('progress.void.reasonHint')}
        maxLength={MAX_VOID_REASON_LENGTH}
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
