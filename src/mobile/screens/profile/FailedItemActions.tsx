import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EventSheet } from '../../components/events/EventSheet';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheetState } from '../../components/sheets/useSheetState';
import { useActiveEvents } from '../../hooks/account';
import { useMissingReference } from '../../hooks/failed-items';
import { useDiscardFailedItem, useRetryFailedItem } from '../../hooks/sync';
import { useAppNavigation } from '../../navigation/routes';
import type { QueueEntry } from '../../services/sync/queue-entries';
import { FailedItemAssetSheet } from './FailedItemAssetSheet';

export function FailedItemActions({ entry }: { entry: QueueEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const activeEvents = useActiveEvents();
  const retryItem = useRetryFailedItem();
  const discardItem = useDiscardFailedItem();
  const discardSheet = useSheetState();
  const eventSheet = useSheetState();
  const assetSheet = useSheetState();
  const missingReference = useMissingReference(entry);
  const canMoveToAsset =
    entry.kind === 'assessment' && missingReference === 'asset';
  const canMoveToEvent =
    entry.kind === 'assessment' &&
    (entry.errorCode === 'event_closed' || missingReference === 'event') &&
    activeEvents.length > 0;
  const subject =
    entry.kind === 'assessment' || entry.kind === 'photo'
      ? entry.kind
      : 'change';
  const closeOnSuccess = { onSuccess: () => navigation.goBack() };

  return (
    <ScreenFooter>
      {canMoveToAsset && (
        <>
          <Button
            icon="office-building-marker-outline"
            label={t('failedItem.moveToAsset.action')}
            onPress={assetSheet.openSheet}
          />
          <FailedItemAssetSheet
            state={assetSheet}
            position={entry.payload}
            onSelect={assetId =>
              retryItem.mutate(
                { kind: 'assessment', payload: { ...entry.payload, assetId } },
                closeOnSuccess,
              )
            }
          />
        </>
      )}
      {canMoveToEvent && (
        <>
          <Button
            icon="calendar-arrow-right"
            label={t('failedItem.move')}
            onPress={eventSheet.openSheet}
          />
          <EventSheet
            state={eventSheet}
            title={t('failedItem.move')}
            events={activeEvents}
            selectedEventId={undefined}
            onSelect={eventId =>
              retryItem.mutate(
                { kind: 'assessment', payload: { ...entry.payload, eventId } },
                closeOnSuccess,
              )
            }
          />
        </>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('failedItem.discard.action')}
          onPress={discardSheet.openSheet}
        />
        <Button
          variant={canMoveToAsset || canMoveToEvent ? 'secondary' : 'primary'}
          label={t('failedItem.retry')}
          isBusy={retryItem.isPending}
          onPress={() => retryItem.mutate(entry, closeOnSuccess)}
        />
      </ButtonRow>
      <ConfirmSheet
        state={discardSheet}
        title={t(`failedItem.discard.${subject}.title`)}
        message={t(`failedItem.discard.${subject}.message`)}
        confirmLabel={t('failedItem.discard.confirm')}
        cancelLabel={t('failedItem.discard.keep')}
        isDestructive
        onConfirm={() => discardItem.mutate(entry.id, closeOnSuccess)}
      />
    </ScreenFooter>
  );
}
