import type { Contractor } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ControlledPhoneField } from '../../components/forms/ControlledPhoneField';
import { ControlledTextField } from '../../components/forms/ControlledTextField';
import { OnlineFormScreen } from '../../components/forms/OnlineFormScreen';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { useValidatedForm } from '../../hooks/forms';
import { useRecord } from '../../hooks/local-queries';
import { useSaveRecord } from '../../hooks/online-writes';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { contractorFormSchema } from './contractor-form-schema';
import { TradeFields } from './TradeFields';

function ContractorForm({
  contractor,
}: {
  contractor: Contractor | null;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveContractor = useSaveRecord('contractors', contractor);
  const { control, formState, handleSubmit } = useValidatedForm(
    contractorFormSchema,
    { name: '', contactPhone: '', trades: [], otherTrade: '', ...contractor },
  );

  function closeForm({ id: contractorId }: Contractor): void {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === 'UserForm') {
      navigation.popTo('UserForm', { contractorId }, { merge: true });
    } else {
      navigation.popTo('ContractorDetail', { contractorId });
    }
  }

  return (
    <OnlineFormScreen
      title={t(contractor ? 'contractors.edit' : 'contractors.add')}
      submitLabel={t(contractor ? 'common.saveChanges' : 'contractors.save')}
      formState={formState}
      mutation={saveContractor}
      onSubmit={handleSubmit(fields => saveContractor.mutate(fields))}
      onSaved={closeForm}
    >
      <ControlledTextField
        control={control}
        name="name"
        label={t('contractors.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ControlledPhoneField control={control} name="contactPhone" />
      <TradeFields control={control} />
    </OnlineFormScreen>
  );
}

export function ContractorFormScreen({
  route,
}: ScreenProps<'ContractorForm'>): ReactNode {
  const { t } = useTranslation();
  const { contractorId = null } = route.params;
  const contractorQuery = useRecord('contractors', contractorId);
  if (contractorId === null) {
    return <ContractorForm contractor={null} />;
  }
  return (
    <RecordLoader title={t('contractors.edit')} query={contractorQuery}>
      {contractor => <ContractorForm contractor={contractor} />}
    </RecordLoader>
  );
}
