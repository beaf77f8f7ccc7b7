import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventSelectField } from '../../components/events/EventSelectField';
import { Notice } from '../../components/Notice';
import { useActiveEvents, useEvent } from '../../hooks/account';

export function EventField({
  eventId,
  onChange,
}: {
  eventId: string;
  onChange: (eventId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const event = useEvent(eventId);
  const activeEvents = useActiveEvents();
  return (
    <EventSelectField
      events={activeEvents}
      selectedEvent={event}
      error={
        event?.status === 'active' ? undefined : t('assessment.eventClosed')
      }
      onSelect={onChange}
    >
      {activeEvents.length === 0 && (
        <Notice
          tone="blue"
          icon="calendar-blank-outline"
          title={t('events.noneActive')}
          message={t('assessment.needsActiveEvent')}
        />
      )}
    </EventSelectField>
  );
}
