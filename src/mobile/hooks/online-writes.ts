import type {
  Asset,
  DisasterEvent,
  Invitation,
  PasswordChangeInput,
  User,
  UserFields,
} from '@standfast/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useSession } from '../contexts/SessionContext';
import type { ReplicaRecord } from '../database/replica';
import {
  saveRecord,
  sendOnlineWrite,
  type OnlineCollectionName,
} from '../services/api/online-writes';
import { changePassword } from '../services/people/change-password';
import { inviteUser, renewInvite } from '../services/people/invitations';
import { useAction } from './actions';

/** Edits `record`, or creates one when it is null. Every attempt uses the same id. */
export function useSaveRecord<Name extends OnlineCollectionName>(
  collectionName: Name,
  record: ReplicaRecord<Name> | null,
): UseMutationResult<ReplicaRecord<Name>, Error, Partial<ReplicaRecord<Name>>> {
  const session = useSession();
  const [target] = useState(() => ({
    id: record?.id ?? createUuid(),
    original: record,
  }));
  return useMutation({
    mutationFn: fields =>
      saveRecord(session, collectionName, { ...target, fields }),
  });
}

export function useSetAssetArchived(
  assetId: string,
): UseMutationResult<Asset, Error, boolean> {
  return useAction((session, archived: boolean) =>
    sendOnlineWrite(session, 'assets', {
      method: 'PATCH',
      path: `/${assetId}`,
      data: { archived },
    }),
  );
}

type EventAction = 'close' | 'reopen';

export function useChangeEventStatus(
  eventId: string,
): UseMutationResult<DisasterEvent, Error, EventAction> {
  return useAction((session, action: EventAction) =>
    sendOnlineWrite(session, 'events', {
      method: 'POST',
      path: `/${eventId}/${action}`,
    }),
  );
}

export function useSetActive<
  Name extends 'users' | 'contractors' | 'maintenanceSchedules',
>(
  collectionName: Name,
  id: string,
): UseMutationResult<ReplicaRecord<Name>, Error, boolean> {
  return useAction((session, active: boolean) =>
    sendOnlineWrite(session, collectionName, {
      method: 'PATCH',
      path: `/${id}`,
      data: { active },
    }),
  );
}

/** Creates a user. Every attempt uses the same id. */
export function useInviteUser(): UseMutationResult<
  Invitation,
  Error,
  UserFields
> {
  const session = useSession();
  const [id] = useState(() => createUuid());
  return useMutation({ mutationFn: fields => inviteUser(session, id, fields) });
}

export function useRenewInvite(): UseMutationResult<Invitation, Error, string> {
  return useAction(renewInvite);
}

export function useChangePassword(): UseMutationResult<
  User,
  Error,
  PasswordChangeInput
> {
  const session = useSession();
  return useMutation({ mutationFn: input => changePassword(session, input) });
}
