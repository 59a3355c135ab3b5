import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/base/Banner';
import {Button} from '../../components/base/Button';
import {ErrorBanner} from '../../components/states/ErrorBanner';
import {FormScrollView} from '../../components/layout/FormScrollView';
import {FormTextField} from '../../components/fields/FormTextField';
import {IconDisc} from '../../components/base/IconDisc';
import {ListRow} from '../../components/lists/ListRow';
import {RowGroup} from '../../components/lists/RowGroup';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {CloudCross, Key, Lock} from '../../constants/icons';
import {discColors} from '../../constants/theme';
import {useChangePassword} from '../../hooks/useChangePassword';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSession} from '../../hooks/useSession';
import {notifySuccess} from '../../services/toast';
import {MIN_PASSWORD_LENGTH, passwordSchema} from '../../validation/password';

const passwordInputProps = {
  icon: Lock,
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'new-password',
} as const;

export function PasswordScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {profile} = useSession();
  const isOnline = useIsOnline();
  const changePassword = useChangePassword();
  const {control, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: {password: '', confirmation: ''},
  });

  const submitForm = handleSubmit(({password}) =>
    changePassword.mutate(password, {
      onSuccess: () => {
        notifySuccess(t('me.password.saved'));
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('me.password.title')}
        subtitle={profile.email}
      />
      <FormScrollView
        footer={
          <Button
            label={t('me.password.save')}
            isDisabled={!isOnline}
            isLoading={changePassword.isPending}
            onPress={submitForm}
          />
        }>
        {!isOnline && (
          <Banner
            icon={CloudCross}
            message={t('common.changesNeedConnection')}
          />
        )}
        <RowGroup>
          <ListRow
            leading={
              <IconDisc icon={Key} backgroundColor={discColors.lavender} />
            }
            title={t(
              profile.hasPassword
                ? 'me.password.changeTitle'
                : 'me.password.setTitle',
            )}
            subtitle={t('me.password.explanation')}
          />
        </RowGroup>
        <FormTextField
          {...passwordInputProps}
          control={control}
          name="password"
          label={t('me.password.newPassword')}
          hint={t('me.password.hint', {min: MIN_PASSWORD_LENGTH})}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <FormTextField
          {...passwordInputProps}
          control={control}
          name="confirmation"
          label={t('me.password.confirmation')}
          enterKeyHint="done"
          // A second request would invalidate the token of the first.
          readOnly={changePassword.isPending}
          onSubmitEditing={() => submitForm()}
        />
        <ErrorBanner error={changePassword.error} onRetry={submitForm} />
      </FormScrollView>
    </Screen>
  );
}
