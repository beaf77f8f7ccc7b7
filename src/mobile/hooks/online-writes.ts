import type { Asset, DisasterEvent } from '@standfast/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { ReplicaRecord } from '../database/replica';
import {
  performRecordAction,
  saveRecord,
  updateRecord,
  type OnlineCollectionName,
  type RecordActions,
} from '../services/api/online-writes';
import { useAction, useFormAction } from './actions';

/** Edits `record`, or creates one when it is null. Every attempt uses the same id. */
export function useSaveRecord<Name extends OnlineCollectionName>(
  collectionName: Name,
  record: ReplicaRecord<Name> | null,
): UseMutationResult<ReplicaRecord<Name>, Error, Partial<ReplicaRecord<Name>>> {
  const [target] = useState(() => ({
    id: record?.id ?? createUuid(),
    original: record,
  }));
  return useFormAction((session, fields) =>
    saveRecord(session, collectionName, { ...target, fields }),
  );
}

export function useSetAssetArchived(
  assetId: string,
): UseMutationResult<Asset, Error, boolean> {
  return useAction((session, archived: boolean) =>
    updateRecord(session, 'assets', assetId, { archived }),
  );
}

export function useChangeEventStatus(
  eventId: string,
): UseMutationResult<DisasterEvent, Error, RecordActions['events']> {
  return useAction((session, action) =>
    performRecordAction(session, 'events', eventId, action),
  );
}

export function useSetActive<
  Name extends 'users' | 'contractors' | 'maintenanceSchedules',
>(
  collectionName: Name,
  id: string,
): UseMutationResult<ReplicaRecord<Name>, Error, boolean> {
  return useAction((session, active: boolean) =>
    updateRecord(session, collectionName, id, { active }),
  );
}
