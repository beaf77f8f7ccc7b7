import { hasActiveLead, type Contractor } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/forms/FormField';
import { SelectBox } from '../../components/forms/SelectBox';
import { useControlledField } from '../../components/forms/useControlledField';
import type { Option } from '../../components/selection/OptionList';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useSheetState } from '../../components/sheets/useSheetState';
import { useContractors, useUsers } from '../../hooks/people';
import { joinDetails } from '../../locales/formatters';
import type { ScheduleFormControl } from './schedule-form-schema';

export function DefaultContractorField({
  control,
}: {
  control: ScheduleFormControl;
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  const { data: contractors = [] } = useContractors();
  const { data: users } = useUsers();
  const { value, onChange, error } = useControlledField({
    control,
    name: 'contractorId',
  });

  function describeContractor({ id, active, trades }: Contractor): string {
    return active
      ? joinDetails(
          trades.join(', '),
          users && !hasActiveLead(id, users) && t('contractors.noLead.title'),
        )
      : t('schedules.contractorDisabled.message');
  }

  const options: Option<string | null>[] = [
    {
      value: null,
      label: t('schedules.noContractor.title'),
      description: t('schedules.noContractor.message'),
      icon: 'file-edit-outline',
    },
    ...contractors
      .filter(({ id, active }) => active || id === value)
      .map((contractor): Option<string> => ({
        value: contractor.id,
        label: contractor.name,
        description: describeContractor(contractor),
        icon: 'account-hard-hat-outline',
        tone: 'blue',
      })),
  ];
  const selectedOption = options.find(option => option.value === value);
  const label = t('schedules.contractor');

  return (
    <FormField label={label} hint={t('common.optional')} error={error}>
      <SelectBox
        label={label}
        icon="account-hard-hat-outline"
        value={selectedOption?.label ?? t('common.loading')}
        description={selectedOption?.description}
        onPress={sheet.openSheet}
      />
      <OptionSheet
        state={sheet}
        title={label}
        options={options}
        selectedValue={value}
        onSelect={onChange}
      />
    </FormField>
  );
}
