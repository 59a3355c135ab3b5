import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/base/Button';
import {ErrorBanner} from '../../../components/states/ErrorBanner';
import {useAndroidBack} from '../../../hooks/useAndroidBack';
import {useSignIn} from '../../../hooks/useSignIn';
import {translateError} from '../../../i18n/errors';
import {hasErrorCode} from '../../../services/ApiError';
import {CODE_LENGTH} from '../../../validation/signIn';
import {CodeField} from './CodeField';
import {FormHeading} from './FormHeading';
import {ResendCodeButton} from './ResendCodeButton';

type CodeFormProps = {email: string; onBack: () => void};

export function CodeForm({email, onBack}: CodeFormProps) {
  const {t} = useTranslation();
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const isCodeInvalid = hasErrorCode(signIn.error, 'invalid_code');
  useAndroidBack(onBack);

  function submitCode(enteredCode: string) {
    signIn.mutate(
      {email, code: enteredCode},
      {
        onError: error => {
          if (hasErrorCode(error, 'invalid_code')) {
            setCode('');
          }
        },
      },
    );
  }

  function changeCode(enteredCode: string) {
    if (signIn.isPending || enteredCode === code) {
      return;
    }
    setCode(enteredCode);
    signIn.reset();
    if (enteredCode.length === CODE_LENGTH) {
      submitCode(enteredCode);
    }
  }

  return (
    <>
      <FormHeading
        title={t('signIn.codeTitle')}
        prompt={t('signIn.codePrompt', {email})}
      />
      <CodeField
        code={code}
        onChange={changeCode}
        error={isCodeInvalid ? translateError(signIn.error) : undefined}
      />
      {!isCodeInvalid && (
        <ErrorBanner error={signIn.error} onRetry={() => submitCode(code)} />
      )}
      <Button
        label={t('signIn.title')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton email={email} />
      <Button
        isCompact
        variant="text"
        label={t('signIn.changeEmail')}
        onPress={onBack}
      />
    </>
  );
}
