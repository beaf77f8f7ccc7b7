import type { DisasterEvent } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { EventProgressCard } from '../../components/events/EventProgressCard';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/layout/ListCard';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheetState } from '../../components/sheets/useSheetState';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { useTerritoryCalendar } from '../../hooks/account';
import { useRecord, useUserName } from '../../hooks/local-queries';
import { useChangeEventStatus } from '../../hooks/online-writes';
import { formatDate, formatEventStatus } from '../../locales/formatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { EventAssignmentsSection } from '../assignments/EventAssignmentsSection';
import { EventRecordsSection } from './EventRecordsSection';

function EventDetail({ event }: { event: DisasterEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { today } = useTerritoryCalendar();
  const creatorName = useUserName(event.createdBy);
  const changeStatus = useChangeEventStatus(event.id);
  const confirmationSheet = useSheetState();
  const isActive = event.status === 'active';

  return (
    <Screen>
      <ScreenHeader
        title={event.name}
        subtitle={formatEventStatus(t, event, today)}
        trailing={
          <IconButton
            icon="pencil-outline"
            label={t('events.edit')}
            onPress={() =>
              navigation.navigate('EventForm', { eventId: event.id })
            }
          />
        }
      />
      <SyncingScrollBody>
        <SyncNotice concern="staleRatings" />
        {!isActive && (
          <Notice
            tone="blue"
            icon="lock-outline"
            title={t('events.closedNotice.title')}
            message={t('events.closedNotice.message')}
          />
        )}
        <EventProgressCard eventId={event.id} />
        <EventAssignmentsSection event={event} />
        <EventRecordsSection eventId={event.id} />
        <Section title={t('common.details')}>
          <ListCard>
            <DetailRow
              label={t('events.type')}
              value={t(`eventTypes.${event.type}`)}
            />
            <DetailRow
              label={t('events.startDate')}
              value={formatDate(event.startDate)}
            />
            {event.endDate !== null && (
              <DetailRow
                label={t('events.endDate')}
                value={formatDate(event.endDate)}
              />
            )}
            <DetailRow label={t('events.areaName')} value={event.areaName} />
            <DetailRow
              label={t('events.extent')}
              value={
                event.areaCircle
                  ? t('events.radius', { radiusKm: event.areaCircle.radiusKm })
                  : t('events.wholeTerritory')
              }
            />
            <DetailRow label={t('events.createdBy')} value={creatorName} />
          </ListCard>
        </Section>
      </SyncingScrollBody>
      <ScreenFooter>
        <Button
          variant="secondary"
          icon={isActive ? 'lock-outline' : 'lock-open-variant-outline'}
          label={t(isActive ? 'events.close.action' : 'events.reopen')}
          isBusy={changeStatus.isPending}
          onPress={
            isActive
              ? confirmationSheet.openSheet
              : () => changeStatus.mutate('reopen')
          }
        />
      </ScreenFooter>
      <ConfirmSheet
        state={confirmationSheet}
        title={t('events.close.title', { eventName: event.name })}
        message={t('events.close.message')}
        confirmLabel={t('events.close.action')}
        isDestructive
        onConfirm={() => changeStatus.mutate('close')}
      />
    </Screen>
  );
}

export function EventDetailScreen({
  route,
}: ScreenProps<'EventDetail'>): ReactNode {
  const { t } = useTranslation();
  const eventQuery = useRecord('events', route.params.eventId);
  return (
    <RecordLoader title={t('events.event')} query={eventQuery}>
      {event => <EventDetail event={event} />}
    </RecordLoader>
  );
}
