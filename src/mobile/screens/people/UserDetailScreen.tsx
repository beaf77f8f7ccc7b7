import {
  getTerritoryDate,
  getUserStatus,
  isContractorRole,
  type User,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { ListRow } from '../../components/ListRow';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { useHasPermission, useTerritoryCalendar } from '../../hooks/account';
import { useRecord } from '../../hooks/local-queries';
import { useSetActive } from '../../hooks/online-writes';
import { formatDate } from '../../locales/formatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { PhoneRow } from './PhoneRow';
import { RenewInviteButton } from './RenewInviteButton';
import { UserAccessNotice } from './UserAccessNotice';
import { UserMenu } from './UserMenu';
import { WorkloadCard } from './WorkloadCard';

function UserDetail({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { utcOffsetMinutes } = useTerritoryCalendar();
  // An admin who gives up the role is still on this screen afterwards.
  const canManageUsers = useHasPermission('manageUsers');
  const { data: contractor = null } = useRecord(
    'contractors',
    user.contractorId,
  );
  const setActive = useSetActive('users', user.id);
  const roleName = t(`roles.${user.role}`);

  return (
    <Screen>
      <ScreenHeader
        title={user.displayName}
        subtitle={roleName}
        trailing={canManageUsers && <UserMenu user={user} />}
      />
      <SyncingScrollBody>
        <SyncNotice concern="lastSync" />
        <UserAccessNotice user={user} contractor={contractor} />
        {isContractorRole(user.role) && getUserStatus(user) === 'active' && (
          <WorkloadCard scope={{ assigneeId: user.id }} />
        )}
        <ListCard>
          <PhoneRow name={user.displayName} phone={user.phone} />
          {user.email !== null && (
            <ListRow
              title={t('signIn.email')}
              subtitle={user.email}
              leading={<IconTile icon="email-outline" />}
            />
          )}
          {contractor && (
            <ListRow
              title={t('users.contractor')}
              subtitle={contractor.name}
              leading={<IconTile icon="account-hard-hat-outline" />}
              onPress={() =>
                navigation.navigate('ContractorDetail', {
                  contractorId: contractor.id,
                })
              }
            />
          )}
        </ListCard>
        <Section title={t('profile.account')}>
          <ListCard>
            <DetailRow label={t('users.role')} value={roleName} />
            <DetailRow
              label={t('users.status')}
              value={t(`users.statuses.${getUserStatus(user)}`)}
            />
            <DetailRow
              label={t('users.addedOn')}
              value={formatDate(
                getTerritoryDate(user.createdAt, utcOffsetMinutes),
              )}
            />
          </ListCard>
        </Section>
      </SyncingScrollBody>
      {canManageUsers && (
        <ScreenFooter>
          {user.active ? (
            <RenewInviteButton user={user} />
          ) : (
            <Button
              icon="account-check-outline"
              label={t('users.enable')}
              isBusy={setActive.isPending}
              onPress={() => setActive.mutate(true)}
            />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function UserDetailScreen({
  route,
}: ScreenProps<'UserDetail'>): ReactNode {
  const { t } = useTranslation();
  const userQuery = useRecord('users', route.params.userId);
  return (
    <RecordLoader title={t('users.user')} query={userQuery}>
      {user => <UserDetail user={user} />}
    </RecordLoader>
  );
}
