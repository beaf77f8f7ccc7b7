import type { DisasterEvent } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventSheet } from '../../components/events/EventSheet';
import { FormField } from '../../components/forms/FormField';
import { SelectBox } from '../../components/forms/SelectBox';
import { Notice } from '../../components/Notice';
import { useSheetState } from '../../components/sheets/useSheetState';
import { EVENT_TYPE_ICONS } from '../../config/icons';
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
  const sheet = useSheetState();
  const label = t('events.event');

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
    <FormField label={label}>
      <SelectBox
        label={label}
        icon={EVENT_TYPE_ICONS[event?.type ?? 'other']}
        value={event?.name ?? t('common.choose')}
        onPress={sheet.openSheet}
      />
      <EventSheet
        state={sheet}
        title={label}
        events={events}
        selectedEventId={event?.id}
        onSelect={onSelect}
      />
    </FormField>
  );
}
