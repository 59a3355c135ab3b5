import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/base/Button';
import {useClock} from '../../../hooks/useClock';
import {useRequestCode} from '../../../hooks/useSignIn';
import {translateError} from '../../../i18n/errors';
import {notifyError, notifySuccess} from '../../../services/toast';

const RESEND_DELAY_MS = 60_000;

export function ResendCodeButton({email}: {email: string}) {
  const {t} = useTranslation();
  const requestCode = useRequestCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const seconds = useClock(now =>
    Math.max(0, Math.ceil((sentAt + RESEND_DELAY_MS - now.getTime()) / 1000)),
  );

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess: () => {
        setSentAt(Date.now());
        notifySuccess(t('signIn.resent'));
      },
      onError: error => notifyError(translateError(error)),
    });
  }

  return (
    <Button
      variant="tonal"
      label={seconds > 0 ? t('signIn.resendIn', {seconds}) : t('signIn.resend')}
      isDisabled={seconds > 0}
      isLoading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
