import {
  hasActiveLead,
  listEnabledLeads,
  OPEN_TASK_STATUSES,
  type Contractor,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { TaskCardsSection } from '../../components/tasks/TaskCardsSection';
import { useHasPermission } from '../../hooks/account';
import { useRecord } from '../../hooks/local-queries';
import { useSetActive } from '../../hooks/online-writes';
import { useUsers } from '../../hooks/people';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { ContractorMenu } from './ContractorMenu';
import { PhoneRow } from './PhoneRow';
import { StaffCard } from './StaffCard';
import { WorkloadCard } from './WorkloadCard';

function ContractorDetail({
  contractor,
}: {
  contractor: Contractor;
}): ReactNode {
  const { id, name, trades, contactPhone, active } = contractor;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManageUsers = useHasPermission('manageUsers');
  const usersQuery = useUsers();
  const setActive = useSetActive('contractors', id);
  const needsLeadInvite =
    listEnabledLeads(id, usersQuery.data ?? []).length === 0;
  const isLeadMissing =
    usersQuery.isSuccess && !hasActiveLead(id, usersQuery.data);

  return (
    <Screen>
      <ScreenHeader
        title={name}
        subtitle={t('contractors.contractor')}
        trailing={<ContractorMenu contractor={contractor} />}
      />
      <SyncingScrollBody>
        <SyncNotice concern="lastSync" />
        {!active && (
          <Notice
            tone="yellow"
            icon="cancel"
            title={t('contractors.disabledNotice.title')}
            message={t('contractors.disabledNotice.message')}
          />
        )}
        {active && isLeadMissing && (
          <Notice
            tone="yellow"
            icon="account-alert-outline"
            title={t('contractors.noLead.title')}
            message={t(
              canManageUsers
                ? 'contractors.noLead.adminMessage'
                : 'contractors.noLead.message',
            )}
          />
        )}
        {active && <WorkloadCard scope={{ contractorIds: [id] }} />}
        <ListCard>
          <PhoneRow name={name} phone={contactPhone} />
          <ListRow
            title={t('contractors.trades.title')}
            subtitle={
              trades.length === 0 ? t('contractors.noTrades') : undefined
            }
            leading={<IconTile icon="toolbox-outline" />}
          >
            {trades.map(trade => (
              <Pill key={trade} tone="blue" label={trade} />
            ))}
          </ListRow>
        </ListCard>
        <Section title={t('contractors.staff')}>
          <QueryView query={usersQuery}>
            {users => (
              <StaffCard
                staff={users.filter(user => user.contractorId === id)}
              />
            )}
          </QueryView>
        </Section>
        <TaskCardsSection
          title={t('tasks.openTasks')}
          filter={{ contractorIds: [id], statuses: OPEN_TASK_STATUSES }}
        />
      </SyncingScrollBody>
      {!active && (
        <ScreenFooter>
          <Button
            label={t('contractors.enable')}
            isBusy={setActive.isPending}
            onPress={() => setActive.mutate(true)}
          />
        </ScreenFooter>
      )}
      {active && canManageUsers && (
        <ScreenFooter>
          <Button
            icon="account-plus-outline"
            label={t(
              needsLeadInvite
                ? 'contractors.inviteLead'
                : 'contractors.inviteStaff',
            )}
            onPress={() =>
              navigation.navigate('UserForm', {
                role: needsLeadInvite ? 'contractorLead' : 'tradeStaff',
                contractorId: id,
              })
            }
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function ContractorDetailScreen({
  route,
}: ScreenProps<'ContractorDetail'>): ReactNode {
  const { t } = useTranslation();
  const contractorQuery = useRecord('contractors', route.params.contractorId);
  return (
    <RecordLoader title={t('contractors.contractor')} query={contractorQuery}>
      {contractor => <ContractorDetail contractor={contractor} />}
    </RecordLoader>
  );
}
