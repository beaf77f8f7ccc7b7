import type {
  CalendarDate,
  DisasterEvent,
  EventFields,
} from '@standfast/domain';
import {
  closeEvent,
  createEvent,
} from '../../src/backend/services/event.service';
import {
  getDependenciesAt,
  getTimestamp,
  type SeedContext,
} from './seed-context';

const CLOSING_HOUR = 19;

export async function declareEvent(
  { dependencies, coordinator, random }: SeedContext,
  fields: EventFields,
): Promise<DisasterEvent> {
  const { record } = await createEvent(dependencies, coordinator, {
    ...fields,
    id: random.string.uuid(),
  });
  return record;
}

export function closeEventOnDate(
  context: SeedContext,
  event: DisasterEvent,
  endDate: CalendarDate,
): Promise<DisasterEvent> {
  const closedAt = getTimestamp(context, endDate, CLOSING_HOUR);
  return closeEvent(getDependenciesAt(context, closedAt), event.id);
}
