import {
  MIN_PASSWORD_LENGTH,
  passwordChangeInputSchema,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { AppText } from '../../components/AppText';
import { ControlledTextField } from '../../components/forms/ControlledTextField';
import { OnlineFormScreen } from '../../components/forms/OnlineFormScreen';
import { useValidatedForm } from '../../hooks/forms';
import { useChangePassword } from '../../hooks/people';
import type { ScreenProps } from '../../navigation/routes';

export function PasswordFormScreen({
  navigation,
}: ScreenProps<'PasswordForm'>): ReactNode {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const { control, formState, handleSubmit, setFocus } = useValidatedForm(
    passwordChangeInputSchema,
    { currentPassword: '', newPassword: '' },
  );

  function closeForm(): void {
    Toast.show({ type: 'success', text1: t('profile.password.changed') });
    navigation.goBack();
  }

  return (
    <OnlineFormScreen
      title={t('profile.password.change')}
      submitLabel={t('profile.password.change')}
      formState={formState}
      mutation={changePassword}
      onSubmit={handleSubmit(input => changePassword.mutate(input))}
      onSaved={closeForm}
    >
      <ControlledTextField
        control={control}
        name="currentPassword"
        label={t('profile.password.current')}
        isPassword
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <ControlledTextField
        control={control}
        name="newPassword"
        label={t('invite.password')}
        hint={t('invite.passwordHint', { minimum: MIN_PASSWORD_LENGTH })}
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
      />
      <AppText variant="caption">{t('profile.password.help')}</AppText>
    </OnlineFormScreen>
  );
}
