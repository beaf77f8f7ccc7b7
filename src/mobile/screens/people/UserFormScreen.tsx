import type { Role, User, UserFields } from '@standfast/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ControlledPhoneField } from '../../components/forms/ControlledPhoneField';
import { ControlledTextField } from '../../components/forms/ControlledTextField';
import { OnlineFormScreen } from '../../components/forms/OnlineFormScreen';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { useValidatedForm } from '../../hooks/forms';
import { useRecord } from '../../hooks/local-queries';
import { useSaveRecord } from '../../hooks/online-writes';
import { useInviteUser } from '../../hooks/people';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { RoleFields } from './RoleFields';
import { createUserFormSchema } from './user-form-schema';

interface UserFormProps<Result> {
  title: string;
  submitLabel: string;
  initialValues: Partial<UserFields>;
  /** Selects this firm, initially and whenever the firm form returns a new one. */
  contractorId?: string;
  mutation: Pick<UseMutationResult<Result>, 'data' | 'error' | 'isPending'>;
  onSubmit: (fields: UserFields) => void;
  onSaved: (result: Result) => void;
}

function UserForm<Result>({
  initialValues,
  contractorId,
  onSubmit,
  ...screenProps
}: UserFormProps<Result>): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setValue } = useValidatedForm<
    UserFields,
    UserFields
  >(createUserFormSchema(t), {
    displayName: '',
    email: '',
    phone: '',
    contractorId: contractorId ?? null,
    ...initialValues,
  });

  useEffect(() => {
    if (contractorId !== undefined) {
      setValue('contractorId', contractorId, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }, [contractorId, setValue]);

  return (
    <OnlineFormScreen
      {...screenProps}
      formState={formState}
      onSubmit={handleSubmit(fields => onSubmit(fields))}
    >
      <ControlledTextField
        control={control}
        name="displayName"
        label={t('common.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <ControlledTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="email"
      />
      <ControlledPhoneField control={control} name="phone" />
      <RoleFields control={control} />
    </OnlineFormScreen>
  );
}

function NewUserForm({
  role,
  contractorId,
}: {
  role?: Role;
  contractorId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const inviteUser = useInviteUser();
  return (
    <UserForm
      title={t('users.invite')}
      submitLabel={t('users.createInvite')}
      initialValues={{ role }}
      contractorId={contractorId}
      mutation={inviteUser}
      onSubmit={inviteUser.mutate}
      onSaved={invitation => navigation.replace('UserInvite', { invitation })}
    />
  );
}

function ExistingUserForm({
  user,
  contractorId,
}: {
  user: User;
  contractorId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveUser = useSaveRecord('users', user);
  return (
    <UserForm
      title={t('users.edit')}
      submitLabel={t('common.saveChanges')}
      initialValues={{ ...user, email: user.email ?? '' }}
      contractorId={contractorId}
      mutation={saveUser}
      onSubmit={saveUser.mutate}
      onSaved={() => navigation.goBack()}
    />
  );
}

export function UserFormScreen({ route }: ScreenProps<'UserForm'>): ReactNode {
  const { t } = useTranslation();
  const { userId = null, role, contractorId } = route.params;
  const userQuery = useRecord('users', userId);
  if (userId === null) {
    return <NewUserForm role={role} contractorId={contractorId} />;
  }
  return (
    <RecordLoader title={t('users.edit')} query={userQuery}>
      {user => <ExistingUserForm user={user} contractorId={contractorId} />}
    </RecordLoader>
  );
}
