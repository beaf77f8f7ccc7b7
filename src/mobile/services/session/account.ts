import type {
  Contractor,
  DisasterEvent,
  Territory,
  User,
} from '@standfast/domain';
import { listEvents } from '../../database/events';
import { getFeedState } from '../../database/feed-state';
import { findRecord } from '../../database/replica';
import { getSelectedEvent } from './selected-event';
import type { SessionResources } from './session-resources';

/** The data that nearly every screen needs. */
export interface Account {
  user: User;
  contractor: Contractor | null;
  territory: Territory;
  events: DisasterEvent[];
  selectedEvent: DisasterEvent | null;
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
