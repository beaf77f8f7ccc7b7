import type { DisasterEvent } from '@standfast/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationNotice } from '../../components/LocationNotice';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../contexts/AccountContext';
import { useActiveEvents, useSelectEvent } from '../../hooks/account';
import { useAssessorProgress } from '../../hooks/assignments';
import { useLocationRequest } from '../../hooks/location';
import { AssetPreviewSection } from './AssetPreviewSection';

/** Asks for location when there is first a use for it: the distances to assigned assets. */
function LocationPrompt(): ReactNode {
  const { t } = useTranslation();
  const request = useLocationRequest();
  const { requestFix } = request;
  useEffect(() => requestFix(), [requestFix]);
  return (
    <LocationNotice request={request} message={t('home.withoutLocation')} />
  );
}

function AssignedAssets({ event }: { event: DisasterEvent }): ReactNode {
  const { t } = useTranslation();
  const { user, selectedEvent } = useAccount();
  const selectEvent = useSelectEvent();
  const progress = useAssessorProgress(event.id).data?.find(
    ({ assessorId }) => assessorId === user.id,
  );
  if (!progress || progress.remainingCount === 0) {
    return null;
  }
  if (event.id !== selectedEvent?.id) {
    return (
      <Notice
        tone="blue"
        icon="clipboard-account-outline"
        title={t('home.otherAssignments', {
          count: progress.remainingCount,
          eventName: event.name,
        })}
        action={{
          label: t('home.switchEvent'),
          onPress: () => selectEvent.mutate(event.id),
        }}
      />
    );
  }
  return (
    <>
      <AssetPreviewSection
        title={t('home.nextToAssess')}
        linkLabel={t('home.assignmentsLeft', { ...progress })}
        criteria={{ eventId: event.id, assessorId: user.id }}
      />
      <LocationPrompt />
    </>
  );
}

/** The user's assigned assets in the selected event, and their count in each other active event. */
export function AssignedWork(): ReactNode {
  return useActiveEvents().map(event => (
    <AssignedAssets key={event.id} event={event} />
  ));
}
