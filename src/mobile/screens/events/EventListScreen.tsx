import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/layout/ListCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { useAccount } from '../../contexts/AccountContext';
import { useActiveEvents } from '../../hooks/account';
import type { ScreenProps } from '../../navigation/routes';
import { EventRow } from './EventRow';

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
              <EventRow key={event.id} event={event} />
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
