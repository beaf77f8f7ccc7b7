import {
  type DisasterEvent,
  type EventInput,
  type EventPatch,
  type ListPage,
  type User,
} from '@standfast/domain';
import { ApiError, requireRecord } from '../api-error';
import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { resolveRepeat, type CreateResult } from '../idempotency';
import {
  findEvent,
  insertEvent,
  lockEventForUpdate,
  readEventPage,
  updateEvent,
  type EventChanges,
} from '../models/event.model';
import { getToday } from '../territory';

export function listEvents(
  { database }: Dependencies,
  cursor: string | undefined,
): Promise<ListPage<DisasterEvent>> {
  return readEventPage(database, cursor);
}

export async function getEvent(
  { database }: Dependencies,
  id: string,
): Promise<DisasterEvent> {
  return requireRecord(await findEvent(database, id));
}

export function createEvent(
  { database }: Dependencies,
  actor: User,
  input: EventInput,
): Promise<CreateResult<DisasterEvent>> {
  return runInTransaction(database, async transaction => {
    const record = await insertEvent(transaction, {
      ...input,
      createdBy: actor.id,
    });
    if (record) {
      return { record, isCreated: true };
    }
    const stored = await findEvent(transaction, input.id);
    return resolveRepeat(stored?.createdBy === actor.id ? stored : undefined);
  });
}

/** `getChanges` runs under the event's lock, after the assessments in progress have committed. */
function changeEvent(
  { database }: Dependencies,
  id: string,
  getChanges: (event: DisasterEvent) => EventChanges,
): Promise<DisasterEvent> {
  return runInTransaction(database, async transaction => {
    const event = requireRecord(await lockEventForUpdate(transaction, id));
    const changes = getChanges(event);
    return Object.keys(changes).length === 0
      ? event
      : updateEvent(transaction, id, changes);
  });
}

export function editEvent(
  dependencies: Dependencies,
  id: string,
  patch: EventPatch,
): Promise<DisasterEvent> {
  return changeEvent(dependencies, id, event => {
    const { startDate, endDate } = { ...event, ...patch };
    if (endDate !== null && startDate > endDate) {
      throw ApiError.fromFields('start_after_end', {
        startDate: `must not be after endDate ${endDate}, received ${startDate}`,
      });
    }
    return patch;
  });
}

/** Closing a closed event keeps its first `closedAt`. */
export function closeEvent(
  dependencies: Dependencies,
  id: string,
): Promise<DisasterEvent> {
  return changeEvent(dependencies, id, ({ status, startDate }) => {
    if (status === 'closed') {
      return {};
    }
    const now = dependencies.clock.now();
    const today = getToday(dependencies);
    return {
      status: 'closed',
      closedAt: now.toISOString(),
      // An event declared from a forecast can be closed before it starts.
      endDate: today < startDate ? startDate : today,
    };
  });
}

export function reopenEvent(
  dependencies: Dependencies,
  id: string,
): Promise<DisasterEvent> {
  return changeEvent(dependencies, id, ({ status }) =>
    status === 'active'
      ? {}
      : { status: 'active', closedAt: null, endDate: null },
  );
}
