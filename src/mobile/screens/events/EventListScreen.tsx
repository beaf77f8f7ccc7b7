import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { EVENT_TYPE_ICONS } from '../../config/icons';
import { EVENT_STATUS_TONES } from '../../config/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useActiveEvents } from '../../hooks/account';
import { formatDate, joinDetails } from '../../locales/formatters';
import type { ScreenProps } from '../../navigation/routes';

export function EventListScreen({
  navigation,
}: ScreenProps<'EventList'>): ReactNode {
  const { t } = useTranslation();
  const { events } = useAccount();
  const activeCount = useActiveEvents().length;
  const isEmpty = events.length === 0;

  return (
    <Screen>
      <ScreenHeader
        title={t('events.title')}
        subtitle={t('events.summary', {
          activeCount,
          closedCount: events.length - activeCount,
        })}
      />
      <SyncingScrollBody>
        {isEmpty ? (
          <EmptyState
            icon="weather-hurricane"
            title={t('events.empty.title')}
            message={t('events.empty.message')}
          />
        ) : (
          <ListCard>
            {events.map(event => (
              <ListRow
                key={event.id}
                title={event.name}
                subtitle={joinDetails(
                  t(`eventTypes.${event.type}`),
                  event.endDate === null
                    ? t('events.from', { date: formatDate(event.startDate) })
                    : t('events.dateRange', {
                        start: formatDate(event.startDate),
                        end: formatDate(event.endDate),
                      }),
                )}
                leading={
                  <IconTile
                    icon={EVENT_TYPE_ICONS[event.type]}
                    tone={EVENT_STATUS_TONES[event.status]}
                  />
                }
                onPress={() =>
                  navigation.navigate('EventDetail', { eventId: event.id })
                }
              >
                <Pill
                  label={t(`events.statuses.${event.status}`)}
                  tone={EVENT_STATUS_TONES[event.status]}
                />
                <AppText variant="caption">{event.areaName}</AppText>
              </ListRow>
            ))}
          </ListCard>
        )}
      </SyncingScrollBody>
      <ScreenFooter>
        <Button
          icon="plus"
          label={t(isEmpty ? 'events.createFirst' : 'events.new')}
          onPress={() => navigation.navigate('EventForm', {})}
        />
      </ScreenFooter>
    </Screen>
  );
}
