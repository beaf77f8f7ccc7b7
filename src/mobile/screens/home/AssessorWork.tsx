import type { DisasterEvent } from '@standfast/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationNotice } from '../../components/LocationNotice';
import { Notice } from '../../components/Notice';
import { NothingAssigned } from '../../components/tasks/NothingAssigned';
import { useAccount } from '../../contexts/AccountContext';
import { useActiveEvents, useSelectEvent } from '../../hooks/account';
import {
  useAssetCount,
  useAssetPages,
  type AssetCriteria,
} from '../../hooks/assets';
import { useAssessorProgress } from '../../hooks/assignments';
import { useLocationRequest } from '../../hooks/location';
import { AssetPreviewSection } from './AssetPreviewSection';

/** Asks for location when there is first a use for it: the distances to assigned assets. */
function DistancePrompt(): ReactNode {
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
  // An assessment is recorded under the picked event, and completes only that event's assignment.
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
      <DistancePrompt />
    </>
  );
}

/** What the user has been assigned in each active event. */
export function AssignedWork(): ReactNode {
  return useActiveEvents().map(event => (
    <AssignedAssets key={event.id} event={event} />
  ));
}

/** Suggests the nearest unassigned assets to an assessor who has none of their own left. */
export function SuggestedWork(): ReactNode {
  const { t } = useTranslation();
  const { user, selectedEvent: event } = useAccount();
  const criteria: AssetCriteria = {
    eventId: event?.id,
    ratings: ['unassessed'],
    isUnassigned: true,
  };
  const { data: assignedAssets } = useAssetPages(
    { assessorId: user.id },
    null,
    1,
  );
  const suggestionCount = useAssetCount(criteria);
  if (assignedAssets?.length !== 0) {
    return null;
  }
  if (event?.status !== 'active' || suggestionCount === 0) {
    return <NothingAssigned />;
  }
  return (
    <>
      <Notice
        tone="blue"
        icon="clipboard-check-outline"
        title={t('home.nothingAssigned.title')}
        message={t('home.nothingAssigned.suggestion')}
      />
      <AssetPreviewSection
        title={t('home.stillToAssess')}
        linkLabel={t('common.seeAll')}
        criteria={criteria}
      />
    </>
  );
}
