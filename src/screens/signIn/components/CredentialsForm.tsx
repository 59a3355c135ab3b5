import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/base/Button';
import {ErrorBanner} from '../../../components/states/ErrorBanner';
import {FormTextField} from '../../../components/fields/FormTextField';
import {emailInputProps} from '../../../constants/emailInputProps';
import {Lock, Sms} from '../../../constants/icons';
import {useRequestCode, useSignIn} from '../../../hooks/useSignIn';
import {useAccountStore} from '../../../store/accountStore';
import {signInSchema, type SignInValues} from '../../../validation/signIn';
import {FormHeading} from './FormHeading';

type CredentialsFormProps = {
  initialEmail: string;
  onCodeSent: (email: string) => void;
};

export function CredentialsForm({
  initialEmail,
  onCodeSent,
}: CredentialsFormProps) {
  const {t} = useTranslation();
  const sessionError = useAccountStore(state => state.sessionError);
  const requestCode = useRequestCode();
  const signIn = useSignIn();
  const {control, formState, handleSubmit, setFocus, setValue, watch} =
    useForm<SignInValues>({
      resolver: zodResolver(signInSchema),
      defaultValues: {method: 'code', email: initialEmail, password: ''},
    });
  const isUsingPassword = watch('method') === 'password';
  const request = isUsingPassword ? signIn : requestCode;

  const submitForm = handleSubmit(({email, password}) => {
    if (isUsingPassword) {
      signIn.mutate({email, password});
    } else {
      requestCode.mutate(email, {onSuccess: () => onCodeSent(email)});
    }
  });

  return (
    <>
      <FormHeading title={t('signIn.title')} prompt={t('signIn.emailPrompt')} />
      <FormTextField
        {...emailInputProps}
        control={control}
        name="email"
        label={t('signIn.email')}
        icon={Sms}
        autoComplete={isUsingPassword ? 'username' : 'email'}
        enterKeyHint={isUsingPassword ? 'next' : 'send'}
        onSubmitEditing={() =>
          isUsingPassword ? setFocus('password') : submitForm()
        }
      />
      {isUsingPassword && (
        <FormTextField
          control={control}
          name="password"
          label={t('signIn.password')}
          hint={t('signIn.passwordHint')}
          icon={Lock}
          secureTextEntry
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
      )}
      <ErrorBanner
        error={formState.isSubmitted ? request.error : sessionError}
        onRetry={submitForm}
      />
      <Button
        label={t(isUsingPassword ? 'signIn.title' : 'signIn.sendCode')}
        isLoading={request.isPending}
        onPress={submitForm}
      />
      <Button
        variant="tonal"
        label={t(isUsingPassword ? 'signIn.useCode' : 'signIn.usePassword')}
        isDisabled={request.isPending}
        onPress={() =>
          setValue('method', isUsingPassword ? 'code' : 'password')
        }
      />
    </>
  );
}
