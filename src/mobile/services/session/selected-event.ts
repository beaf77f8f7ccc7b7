import type { DisasterEvent } from '@standfast/domain';
import type { SessionResources } from './session-resources';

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
export async function getSelectedEvent(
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
