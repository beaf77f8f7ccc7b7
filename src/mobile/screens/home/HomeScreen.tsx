import { isContractorRole } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DraftsSection } from '../../components/drafts/DraftsSection';
import { EventProgressCard } from '../../components/events/EventProgressCard';
import { Screen } from '../../components/layout/Screen';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { TaskConflictNotices } from '../../components/tasks/TaskConflictNotices';
import { UserIdentity } from '../../components/UserIdentity';
import { colors, spacing } from '../../config/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useHasPermission } from '../../hooks/account';
import { joinDetails } from '../../locales/formatters';
import { AssignedWork } from './AssignedWork';
import { ContractorWork } from './ContractorWork';
import { CriticalAssetsSection } from './CriticalAssetsSection';
import { DecisionsSection } from './DecisionsSection';
import { EventPicker } from './EventPicker';
import { FailedItemsNotice } from './FailedItemsNotice';
import { HomeCounts } from './HomeCounts';
import { HomeTiles } from './HomeTiles';
import { InboxButton } from './InboxButton';
import { ManageSection } from './ManageSection';
import { SetupSection } from './SetupSection';
import { SuggestedWork } from './SuggestedWork';

/** How far the header's colour extends behind the count card. */
const HEADER_OVERLAP = 48;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { user, contractor, selectedEvent: event } = useAccount();
  const canManageTasks = useHasPermission('manageTasks');
  const canManageUsers = useHasPermission('manageUsers');

  return (
    <Screen>
      <View style={[styles.identity, { paddingTop: insets.top + spacing.md }]}>
        <UserIdentity
          displayName={user.displayName}
          details={joinDetails(t(`roles.${user.role}`), contractor?.name)}
        />
        <InboxButton />
      </View>
      <SyncingScrollBody contentContainerStyle={styles.body}>
        <View style={styles.eventPanel}>
          <EventPicker />
        </View>
        <HomeCounts />
        <FailedItemsNotice />
        <TaskConflictNotices />
        <SyncNotice concern="queuedWork" />
        <HomeTiles />
        {canManageUsers && <SetupSection />}
        {event && canManageTasks && <EventProgressCard eventId={event.id} />}
        <DraftsSection />
        {canManageTasks && <DecisionsSection />}
        <AssignedWork />
        {event && canManageTasks && (
          <CriticalAssetsSection eventId={event.id} />
        )}
        {canManageTasks && <ManageSection />}
        {user.role === 'assessor' && <SuggestedWork />}
        {isContractorRole(user.role) && <ContractorWork />}
      </SyncingScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.primary,
  },
  body: { paddingTop: 0 },
  eventPanel: {
    marginHorizontal: -spacing.lg,
    marginBottom: -HEADER_OVERLAP,
    paddingHorizontal: spacing.lg,
    paddingBottom: HEADER_OVERLAP,
    backgroundColor: colors.primary,
  },
});
