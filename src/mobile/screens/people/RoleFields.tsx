import { isContractorRole, ROLES, type UserFields } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledChipField } from '../../components/forms/ControlledChipField';
import { ControlledPickerField } from '../../components/forms/ControlledPickerField';
import { FormField } from '../../components/forms/FormField';
import { useControlledField } from '../../components/forms/useControlledField';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { useContractors } from '../../hooks/people';
import { useAppNavigation } from '../../navigation/routes';
import { ROLE_STYLES } from './user-styles';

interface RoleFieldsProps {
  control: Control<UserFields, unknown, UserFields>;
}

function ContractorField({ control }: RoleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contractorsQuery = useContractors();
  const { value, error } = useControlledField({
    control,
    name: 'contractorId',
  });
  const options = (contractorsQuery.data ?? [])
    .filter(({ id, active }) => active || id === value)
    .map(({ id, name }) => ({ value: id, label: name }));

  if (options.length > 0) {
    return (
      <ControlledPickerField
        control={control}
        name="contractorId"
        label={t('users.contractor')}
        options={options}
      />
    );
  }
  return (
    <FormField label={t('users.contractor')} error={error}>
      <QueryView query={contractorsQuery}>
        {() => (
          <Notice
            tone="blue"
            icon="account-hard-hat-outline"
            title={t('users.noContractors.title')}
            message={t('users.noContractors.message')}
            action={{
              label: t('contractors.add'),
              onPress: () => navigation.navigate('ContractorForm', {}),
            }}
          />
        )}
      </QueryView>
    </FormField>
  );
}

/** The role, and for a contractor role also the firm. */
export function RoleFields({ control }: RoleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <ControlledChipField
        control={control}
        name="role"
        label={t('users.role')}
        options={ROLES.map(value => ({
          value,
          label: t(`roles.${value}`),
          description: t(`users.roleDescriptions.${value}`),
          icon: ROLE_STYLES[value].icon,
        }))}
      />
      {isContractorRole(role) && <ContractorField control={control} />}
    </>
  );
}
