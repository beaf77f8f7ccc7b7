import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useEvent } from '../../hooks/account';
import { Chip } from '../selection/Chip';
import { useSheetState } from '../sheets/useSheetState';
import { EventSheet } from './EventSheet';

interface EventFilterChipProps {
  eventId: string | undefined;
  onChange: (eventId: string | undefined) => void;
}

export function EventFilterChip({
  eventId,
  onChange,
}: EventFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const { events } = useAccount();
  const event = useEvent(eventId);
  const sheet = useSheetState();

  function clearFilter(): void {
    sheet.closeSheet();
    onChange(undefined);
  }

  if (events.length === 0) {
    return null;
  }
  return (
    <>
      <Chip
        role="button"
        label={event?.name ?? t('events.event')}
        isSelected={event !== null}
        onPress={sheet.openSheet}
      />
      <EventSheet
        state={sheet}
        title={t('events.event')}
        action={
          event ? { label: t('common.clear'), onPress: clearFilter } : undefined
        }
        events={events}
        selectedEventId={eventId}
        onSelect={onChange}
      />
    </>
  );
}
