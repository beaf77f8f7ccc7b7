import type { DisasterEvent } from '@standfast/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EVENT_TYPE_ICONS } from '../../config/icons';
import { EVENT_STATUS_TONES } from '../../config/theme';
import { useTerritoryCalendar } from '../../hooks/account';
import { formatEventStatus } from '../../locales/formatters';
import { OptionSheet } from '../sheets/OptionSheet';
import type { SheetProps } from '../sheets/Sheet';

interface EventSheetProps extends SheetProps {
  events: DisasterEvent[];
  selectedEventId: string | undefined;
  onSelect: (eventId: string) => void;
}

export function EventSheet({
  events,
  selectedEventId,
  ...sheetProps
}: PropsWithChildren<EventSheetProps>): ReactNode {
  const { t } = useTranslation();
  const { today } = useTerritoryCalendar();
  return (
    <OptionSheet
      {...sheetProps}
      options={events.map(event => ({
        value: event.id,
        label: event.name,
        description: formatEventStatus(t, event, today),
        icon: EVENT_TYPE_ICONS[event.type],
        tone: EVENT_STATUS_TONES[event.status],
      }))}
      selectedValue={selectedEventId}
    />
  );
}
