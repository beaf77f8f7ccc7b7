import { loginInputSchema } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/forms/ControlledTextField';
import { TextButton } from '../../components/TextButton';
import { useSessionState, useSignIn } from '../../hooks/authentication';
import { useValidatedForm } from '../../hooks/forms';
import type { ScreenProps } from '../../navigation/routes';
import { AccessErrorNotice } from './AccessErrorNotice';
import { AccessLayout } from './AccessLayout';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const sessionState = useSessionState();
  const revocation =
    sessionState.status === 'signedOut' ? sessionState.revocation : null;
  const { control, handleSubmit, setFocus } = useValidatedForm(
    loginInputSchema,
    {
      email: revocation?.email ?? '',
      password: '',
    },
  );
  const signIn = useSignIn();
  const submitForm = handleSubmit(signIn.sendRequest);
  const errorCode = signIn.errorCode ?? revocation?.code;
  const areCredentialsInvalid = errorCode === 'invalid_credentials';

  return (
    <AccessLayout
      title={t('signIn.title')}
      secondaryAction={
        <Button
          variant="secondary"
          icon="email-open-outline"
          label={t('signIn.haveInvite')}
          onPress={() => navigation.navigate('AcceptInvite')}
        />
      }
    >
      <ControlledTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <ControlledTextField
        control={control}
        name="password"
        label={t('signIn.password')}
        error={
          areCredentialsInvalid ? t('errors.invalid_credentials') : undefined
        }
        isPassword
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      {errorCode !== undefined && !areCredentialsInvalid && (
        <AccessErrorNotice errorCode={errorCode} />
      )}
      <Button
        label={t('signIn.title')}
        isBusy={signIn.isPending}
        onPress={() => void submitForm()}
      />
      <TextButton
        label={t('passwordHelp.title')}
        onPress={() => navigation.navigate('PasswordHelp')}
      />
    </AccessLayout>
  );
}
