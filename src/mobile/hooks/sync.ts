import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '../contexts/SessionContext';
import type { QueuedWrite } from '../database/queue-item';
import { DEVICE_ERROR_CODE } from '../services/api/request-errors';
import { countUnsentWork } from '../services/session/local-data';
import {
  discardFailedItem,
  retryFailedItem,
} from '../services/sync/queue-actions';
import {
  listQueueEntries,
  type QueueEntry,
} from '../services/sync/queue-entries';
import type { SyncState } from '../services/sync/sync-engine';
import { useAction } from './actions';
import { useLocalQuery } from './local-queries';

export function useSyncState<Value>(
  selectValue: (state: SyncState) => Value,
): Value {
  return useStore(useSession().syncEngine.store, selectValue);
}

export type SyncFailure = 'offline' | 'unreachable' | 'storage';

export function useSyncFailure(): SyncFailure | null {
  return useSyncState(({ isConnected, errorCode }) => {
    if (errorCode === DEVICE_ERROR_CODE) {
      return 'storage';
    }
    if (!isConnected) {
      return 'offline';
    }
    return errorCode === null ? null : 'unreachable';
  });
}

export function useForceSync(): UseMutationResult<void, Error, void> {
  return useAction(session => session.syncEngine.forceSync());
}

export function useQueueEntries(): UseQueryResult<QueueEntry[]> {
  return useLocalQuery(['queueEntries'], listQueueEntries);
}

export function useQueueEntry(
  itemId: string,
): UseQueryResult<QueueEntry | null> {
  return useLocalQuery(['queueEntry', itemId], async session => {
    const entries = await listQueueEntries(session);
    return entries.find(entry => entry.id === itemId) ?? null;
  });
}

export function useUnsentWorkCount(): UseQueryResult<number> {
  return useLocalQuery(['unsentWorkCount'], countUnsentWork);
}

export function useRetryFailedItem(): UseMutationResult<
  void,
  Error,
  QueuedWrite
> {
  return useAction(retryFailedItem);
}

export function useDiscardFailedItem(): UseMutationResult<void, Error, string> {
  return useAction(discardFailedItem);
}
