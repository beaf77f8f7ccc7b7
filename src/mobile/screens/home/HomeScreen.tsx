import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DraftsSection } from '../../components/DraftsSection';
import { EmptyState } from '../../components/EmptyState';
import { EventProgressCard } from '../../components/events/EventProgressCard';
import { Screen } from '../../components/layout/Screen';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { SyncNotice } from '../../components/SyncNotice';
import { UserIdentity } from '../../components/UserIdentity';
import { colors, spacing } from '../../config/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useHasPermission } from '../../hooks/account';
import { joinDetails } from '../../locales/formatters';
import { CriticalAssetsSection } from './CriticalAssetsSection';
import { EventPicker } from './EventPicker';
import { FailedItemsNotice } from './FailedItemsNotice';
import { HomeCounts } from './HomeCounts';
import { HomeTiles } from './HomeTiles';
import { ManageSection } from './ManageSection';
import { NextToAssessSection } from './NextToAssessSection';

/** How far the header's colour extends behind the count card. */
const HEADER_OVERLAP = 48;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { user, contractor, selectedEvent } = useAccount();
  const canReadRegister = useHasPermission('readRegister');
  const canManageEvents = useHasPermission('manageEvents');
  const event = canReadRegister ? selectedEvent : null;

  return (
    <Screen>
      <View style={[styles.identity, { paddingTop: insets.top + spacing.md }]}>
        <UserIdentity
          displayName={user.displayName}
          details={joinDetails(t(`roles.${user.role}`), contractor?.name)}
        />
      </View>
      <SyncingScrollBody contentContainerStyle={styles.body}>
        <View style={styles.eventPanel}>
          <EventPicker />
        </View>
        <HomeCounts />
        <FailedItemsNotice />
        <SyncNotice concern="queuedWork" />
        <HomeTiles />
        {event && <EventProgressCard eventId={event.id} />}
        <DraftsSection />
        {event?.status === 'active' && user.role === 'assessor' && (
          <NextToAssessSection eventId={event.id} />
        )}
        {event && canManageEvents && (
          <CriticalAssetsSection eventId={event.id} />
        )}
        {canManageEvents && <ManageSection />}
        {!event && !canManageEvents && (
          <EmptyState
            icon="clipboard-check-outline"
            title={t('home.nothingAssigned.title')}
            message={t('home.nothingAssigned.message')}
          />
        )}
      </SyncingScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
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
