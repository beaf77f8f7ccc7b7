import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventSheet } from '../../components/events/EventSheet';
import { FormField } from '../../components/forms/FormField';
import { SelectBox } from '../../components/forms/SelectBox';
import { Notice } from '../../components/Notice';
import { useSheetState } from '../../components/sheets/useSheetState';
import { EVENT_TYPE_ICONS } from '../../config/icons';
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
  const sheet = useSheetState();
  const label = t('events.event');
  return (
    <FormField
      label={label}
      error={
        event?.status === 'active' ? undefined : t('assessment.eventClosed')
      }
    >
      <SelectBox
        label={label}
        icon={EVENT_TYPE_ICONS[event?.type ?? 'other']}
        value={event?.name ?? t('common.choose')}
        onPress={sheet.openSheet}
      />
      <EventSheet
        state={sheet}
        title={t('home.chooseEvent')}
        events={activeEvents}
        selectedEventId={eventId}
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
      </EventSheet>
    </FormField>
  );
}
