import { profileFieldsSchema } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ControlledPhoneField } from '../../components/forms/ControlledPhoneField';
import { ControlledTextField } from '../../components/forms/ControlledTextField';
import { OnlineFormScreen } from '../../components/forms/OnlineFormScreen';
import { useAccount } from '../../contexts/AccountContext';
import { useValidatedForm } from '../../hooks/forms';
import { useSaveRecord } from '../../hooks/online-writes';
import type { ScreenProps } from '../../navigation/routes';

export function ProfileFormScreen({
  navigation,
}: ScreenProps<'ProfileForm'>): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const saveProfile = useSaveRecord('users', user);
  const { control, formState, handleSubmit } = useValidatedForm(
    profileFieldsSchema,
    user,
  );

  return (
    <OnlineFormScreen
      title={t('profile.nameAndPhone')}
      submitLabel={t('common.saveChanges')}
      formState={formState}
      mutation={saveProfile}
      onSubmit={handleSubmit(fields => saveProfile.mutate(fields))}
      onSaved={() => navigation.goBack()}
    >
      <ControlledTextField
        control={control}
        name="displayName"
        label={t('common.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <ControlledPhoneField control={control} name="phone" autoComplete="tel" />
      <AppText variant="caption">{t('profile.detailsHelp')}</AppText>
    </OnlineFormScreen>
  );
}
