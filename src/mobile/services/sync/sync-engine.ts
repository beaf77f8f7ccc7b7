import type { Timestamp } from '@standfast/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getFeedState } from '../../database/feed-state';
import { resetRetryDelays } from '../../database/queue';
import { getErrorCode, NETWORK_ERROR_CODE } from '../api/request-errors';
import { displayNewNotifications } from '../notifications/display-notifications';
import { sendReadMarks } from '../notifications/read-marks';
import { createThumbnailPrefetch } from '../photos/thumbnail-prefetch';
import type { SessionResources } from '../session/session-resources';
import { createCoalescingRunner } from './coalescing-runner';
import { processQueue } from './process-queue';
import { pullChanges, type DownloadProgress } from './pull-changes';
import { deleteExpiredItems } from './queue-actions';
import type { Confirmation } from './send-item';

const POLL_INTERVAL_MS = 30_000;

export interface SyncState {
  isConnected: boolean;
  /** The cause of the last run's failure; null when it succeeded. */
  errorCode: string | null;
  /** Null until the first download is complete. */
  lastSyncedAt: Timestamp | null;
  downloadProgress: DownloadProgress | null;
  uploadingPhotoId: string | null;
}

export interface SyncEngine {
  store: StoreApi<SyncState>;
  /** Syncs now, on every reconnection, every 30 s and when a retry is due. */
  start: () => void;
  stop: () => Promise<void>;
  /** Sends the due records, pulls, and displays new notifications. Never rejects, and does not wait for photos. */
  requestSync: () => Promise<void>;
  /** Like `requestSync`, but also sends the items that are waiting for a retry. */
  forceSync: () => Promise<void>;
  /** Uploads the due photos. Never rejects. */
  requestUploads: () => Promise<void>;
}

export async function createSyncEngine(
  session: SessionResources,
): Promise<SyncEngine> {
  const { database, device } = session;
  const initialFeedState = await getFeedState(database);
  const store = createStore<SyncState>(() => ({
    isConnected: true,
    errorCode: null,
    lastSyncedAt: initialFeedState.lastSyncedAt,
    downloadProgress: null,
    uploadingPhotoId: null,
  }));
  const recordRunner = createCoalescingRunner(signal =>
    syncRecords(signal).catch(storeError),
  );
  const photoRunner = createCoalescingRunner(signal =>
    uploadPhotos(signal).catch(storeError),
  );
  const prefetchThumbnails = createThumbnailPrefetch(session);
  const thumbnailRunner = createCoalescingRunner(signal =>
    prefetchThumbnails(signal).catch(storeError),
  );
  const unrecordedConfirmations = new Map<string, Confirmation>();
  let unsubscribeFromConnectivity: (() => void) | undefined;

  function storeError(error: unknown): void {
    store.setState({ errorCode: getErrorCode(error) });
  }

  async function syncRecords(signal: AbortSignal): Promise<void> {
    recordRunner.scheduleRun(POLL_INTERVAL_MS);
    const { retryDelayMs } = await processQueue(session, {
      channel: 'records',
      signal,
      unrecordedConfirmations,
    }).finally(() => void photoRunner.requestRun());
    recordRunner.scheduleRun(Math.min(retryDelayMs, POLL_INTERVAL_MS));

    const { requeuedCount } = await pullChanges(session, downloadProgress =>
      store.setState({ downloadProgress }),
    );
    await displayNewNotifications(session);
    await deleteExpiredItems(session);

    // A phone can report a connection throughout an outage, so this is also a reconnection.
    const wasUnreachable = store.getState().errorCode === NETWORK_ERROR_CODE;
    const { lastSyncedAt } = await getFeedState(database);
    store.setState({ errorCode: null, lastSyncedAt });
    if (wasUnreachable || requeuedCount > 0) {
      void forceSync();
    }
    await sendReadMarks(session);
    void thumbnailRunner.requestRun();
  }

  async function uploadPhotos(signal: AbortSignal): Promise<void> {
    const { confirmedCount, retryDelayMs } = await processQueue(session, {
      channel: 'photos',
      signal,
      unrecordedConfirmations,
      onSend: uploadingPhotoId => store.setState({ uploadingPhotoId }),
    }).finally(() => store.setState({ uploadingPhotoId: null }));

    if (retryDelayMs !== Infinity) {
      photoRunner.scheduleRun(retryDelayMs);
    }
    if (confirmedCount > 0) {
      void recordRunner.requestRun();
    }
  }

  async function forceSync(): Promise<void> {
    await resetRetryDelays(database).catch(storeError);
    await recordRunner.requestRun();
  }

  return {
    store,
    start() {
      unsubscribeFromConnectivity = device.connectivity.subscribe(
        isConnected => {
          const isReconnection = isConnected && !store.getState().isConnected;
          store.setState({ isConnected });
          if (isReconnection) {
            store.setState({ errorCode: null });
            void forceSync();
          }
        },
      );
      void forceSync();
    },
    async stop() {
      unsubscribeFromConnectivity?.();
      await Promise.all([
        recordRunner.stop(),
        photoRunner.stop(),
        thumbnailRunner.stop(),
      ]);
    },
    requestSync: recordRunner.requestRun,
    forceSync,
    requestUploads: photoRunner.requestRun,
  };
}
