import type { Asset, DisasterEvent } from '@standfast/domain';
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
