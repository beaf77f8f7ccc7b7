import {
  inviteAcceptanceInputSchema,
  MIN_PASSWORD_LENGTH,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/forms/ControlledTextField';
import { useAcceptInvite } from '../../hooks/authentication';
import { useValidatedForm } from '../../hooks/forms';
import type { ScreenProps } from '../../navigation/routes';
import { AccessErrorNotice } from './AccessErrorNotice';
import { AccessLayout } from './AccessLayout';
import { BackToSignInButton } from './BackToSignInButton';

export function AcceptInviteScreen({
  route,
}: ScreenProps<'AcceptInvite'>): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useValidatedForm(
    inviteAcceptanceInputSchema,
    {
      token: route.params?.token ?? '',
      password: '',
    },
  );
  const { sendRequest, isPending, errorCode } = useAcceptInvite();
  const submitForm = handleSubmit(sendRequest);
  const isInviteInvalid = errorCode === 'invalid_invite';

  return (
    <AccessLayout
      title={t('invite.title')}
      secondaryAction={<BackToSignInButton />}
    >
      <ControlledTextField
        control={control}
        name="token"
        label={t('invite.code')}
        error={isInviteInvalid ? t('errors.invalid_invite') : undefined}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <ControlledTextField
        control={control}
        name="password"
        label={t('invite.password')}
        placeholder={t('invite.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      {errorCode !== null && !isInviteInvalid && (
        <AccessErrorNotice errorCode={errorCode} />
      )}
      <Button
        label={t('invite.submit')}
        isBusy={isPending}
        onPress={() => void submitForm()}
      />
    </AccessLayout>
  );
}
