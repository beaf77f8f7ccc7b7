import { hasActiveLead } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetState } from '../../components/sheets/useSheetState';
import { useContractors, useUsers } from '../../hooks/people';
import { useContractorWorkloads } from '../../hooks/tasks';
import { useAppNavigation } from '../../navigation/routes';

export function AllocateSheet({
  state,
  onSelect,
}: {
  state: SheetState;
  onSelect: (contractorId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: users = [] } = useUsers();
  const { data: workloads = {} } = useContractorWorkloads();
  const contractors = useContractors().data?.filter(
    contractor => contractor.active,
  );

  return (
    <Sheet state={state} title={t('tasks.chooseContractor')}>
      <View>
        {contractors?.map(({ id, name, trades }) => {
          const { openCount = 0, overdueCount = 0 } = workloads[id] ?? {};
          return (
            <ListRow
              key={id}
              title={name}
              subtitle={trades.join(', ')}
              leading={<IconTile icon="account-hard-hat-outline" tone="blue" />}
              onPress={() => state.closeAndRun(() => onSelect(id))}
            >
              <Pill
                tone="grey"
                label={t('tasks.openCount', { count: openCount })}
              />
              <Pill
                tone={overdueCount > 0 ? 'red' : 'grey'}
                label={t('tasks.overdueCount', { count: overdueCount })}
              />
              {!hasActiveLead(id, users) && (
                <Pill
                  tone="yellow"
                  icon="account-alert"
                  label={t('contractors.noLead.title')}
                />
              )}
            </ListRow>
          );
        })}
      </View>
      {contractors?.length === 0 && (
        <>
          <Notice
            tone="blue"
            icon="account-hard-hat-outline"
            title={t('tasks.noContractors.title')}
            message={t('tasks.noContractors.message')}
          />
          <Button
            label={t('home.setup.contractor.title')}
            onPress={() =>
              state.closeAndRun(() => navigation.navigate('ContractorForm', {}))
            }
          />
        </>
      )}
    </Sheet>
  );
}
