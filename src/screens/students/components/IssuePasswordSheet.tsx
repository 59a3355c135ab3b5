import {useTranslation} from 'react-i18next';
import {Share, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/base/Button';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {HeroCard} from '../../../components/base/HeroCard';
import {Sheet} from '../../../components/sheets/Sheet';
import {Export} from '../../../constants/icons';
import {useIssuePassword} from '../../../hooks/useStudents';
import type {Student} from '../../../services/students';
import {notifyError} from '../../../services/toast';

type IssuePasswordSheetProps = {student: Student; onClose: () => void};

export function IssuePasswordSheet({
  student,
  onClose,
}: IssuePasswordSheetProps) {
  const {t} = useTranslation();
  const issuance = useIssuePassword();
  if (issuance.data) {
    return (
      <IssuedPasswordSheet
        student={student}
        password={issuance.data.password}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('students.password.confirmTitle', {name: student.displayName})}
      message={t('students.password.confirmMessage')}
      confirmLabel={t('students.password.confirm')}
      isLoading={issuance.isPending}
      error={issuance.error}
      onConfirm={() => issuance.mutate(student.id)}
      onClose={onClose}
    />
  );
}

/** Only Done closes it, because the password cannot be shown again. */
function IssuedPasswordSheet({
  student,
  password,
  onClose,
}: IssuePasswordSheetProps & {password: string}) {
  const {t} = useTranslation();
  const {displayName: name, email} = student;

  function sharePassword() {
    Share.share({
      message: t('students.password.shareMessage', {name, email, password}),
    }).catch(() => notifyError(t('students.password.shareFailed')));
  }

  return (
    <Sheet
      title={t('students.password.title')}
      message={t('students.password.shownOnce')}
      isDismissible={false}
      onClose={onClose}>
      <HeroCard className="gap-3 p-[18px]">
        <View>
          <AppText variant="heading" color="white">
            {name}
          </AppText>
          <AppText color="heroMuted">{email}</AppText>
        </View>
        <View className="rounded-2xl bg-ink/40 px-2 py-4">
          <AppText
            selectable
            // A wrapped password reads as two words.
            allowFontScaling={false}
            variant="display"
            color="gold"
            className="text-center tracking-[1px]">
            {password}
          </AppText>
        </View>
      </HeroCard>
      <Button
        icon={Export}
        label={t('students.password.share')}
        onPress={sharePassword}
        className="mt-2"
      />
      <Button variant="tonal" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
