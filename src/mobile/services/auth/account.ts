import type {
  Contractor,
  DisasterEvent,
  Territory,
  User,
} from '@standfast/domain';
import { listEvents } from '../../database/events';
import { getFeedState } from '../../database/feed-state';
import { findRecord } from '../../database/replica';
import type { SessionResources } from './session-resources';

/** The data that nearly every screen needs. */
export interface Account {
  user: User;
  contractor: Contractor | null;
  territory: Territory;
  events: DisasterEvent[];
  selectedEvent: DisasterEvent | null;
}

function getSelectionKey(userId: string): string {
  return `selectedEventId.${userId}`;
}

export async function selectEvent(
  session: SessionResources,
  eventId: string,
): Promise<void> {
  await session.device.settingsStorage.setItem(
    getSelectionKey(session.userId),
    eventId,
  );
  session.notifyDataChange();
}

/** Defaults to the newest active event, and stores that choice so that it outlasts the event's closing. */
async function getSelectedEvent(
  { userId, device }: SessionResources,
  events: DisasterEvent[],
): Promise<DisasterEvent | null> {
  const storedId = await device.settingsStorage.getItem(
    getSelectionKey(userId),
  );
  const selectedEvent =
    events.find(event => event.id === storedId) ??
    events.find(event => event.status === 'active') ??
    null;
  if (selectedEvent && selectedEvent.id !== storedId) {
    // Every screen waits for the account, so a full disk must not fail this read.
    await Promise.allSettled([
      device.settingsStorage.setItem(getSelectionKey(userId), selectedEvent.id),
    ]);
  }
  return selectedEvent;
}

/** The first download must be complete. */
export async function getAccount(session: SessionResources): Promise<Account> {
  const { database, userId } = session;
  const user = await findRecord(database, 'users', userId);
  const { territory } = await getFeedState(database);
  if (!user || !territory) {
    throw new Error(`The replica lacks the territory or user ${userId}`);
  }
  const contractor =
    user.contractorId === null
      ? null
      : await findRecord(database, 'contractors', user.contractorId);
  const events = await listEvents(database);
  return {
    user,
    contractor,
    territory,
    events,
    selectedEvent: await getSelectedEvent(session, events),
  };
}
