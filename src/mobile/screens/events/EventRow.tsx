import type { DisasterEvent } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { EVENT_TYPE_ICONS } from '../../config/icons';
import { EVENT_STATUS_TONES } from '../../config/theme';
import { formatDate } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';

export function EventRow({ event }: { event: DisasterEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tone = EVENT_STATUS_TONES[event.status];
  const start = formatDate(event.startDate);
  const dates =
    event.endDate === null
      ? t('events.from', { date: start })
      : t('events.dateRange', { start, end: formatDate(event.endDate) });

  return (
    <ListRow
      title={event.name}
      subtitle={`${event.areaName}\n${dates}`}
      leading={<IconTile icon={EVENT_TYPE_ICONS[event.type]} tone={tone} />}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <Pill label={t(`events.statuses.${event.status}`)} tone={tone} />
      <AppText variant="caption">{t(`eventTypes.${event.type}`)}</AppText>
    </ListRow>
  );
}
