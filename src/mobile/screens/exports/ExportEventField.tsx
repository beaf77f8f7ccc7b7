import type { DisasterEvent } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventSelectField } from '../../components/events/EventSelectField';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../contexts/AccountContext';

/** Offers closed events too: funding claims are made after an event has closed. */
export function ExportEventField({
  event,
  onSelect,
}: {
  event: DisasterEvent | null;
  onSelect: (eventId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { events } = useAccount();

  if (events.length === 0) {
    return (
      <Notice
        tone="blue"
        icon="calendar-blank-outline"
        title={t('exports.noEvents.title')}
        message={t('exports.noEvents.message')}
      />
    );
  }
  return (
    <EventSelectField
      events={events}
      selectedEvent={event}
      onSelect={onSelect}
    />
  );
}
