import type { DisasterEvent } from '@standfast/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EVENT_TYPE_ICONS } from '../../config/icons';
import { FormField } from '../forms/FormField';
import { SelectBox } from '../forms/SelectBox';
import { useSheetState } from '../sheets/useSheetState';
import { EventSheet } from './EventSheet';

interface EventSelectFieldProps {
  /** The selectable events, which need not include `selectedEvent`. */
  events: DisasterEvent[];
  selectedEvent: DisasterEvent | null;
  error?: string;
  onSelect: (eventId: string) => void;
}

/** `children` follow the events in the sheet. */
export function EventSelectField({
  events,
  selectedEvent,
  error,
  onSelect,
  children,
}: PropsWithChildren<EventSelectFieldProps>): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  const label = t('events.event');

  return (
    <FormField label={label} error={error}>
      <SelectBox
        label={label}
        icon={EVENT_TYPE_ICONS[selectedEvent?.type ?? 'other']}
        value={selectedEvent?.name ?? t('common.choose')}
        isInvalid={error !== undefined}
        onPress={sheet.openSheet}
      />
      <EventSheet
        state={sheet}
        title={t('events.choose')}
        events={events}
        selectedEventId={selectedEvent?.id}
        onSelect={onSelect}
      >
        {children}
      </EventSheet>
    </FormField>
  );
}
