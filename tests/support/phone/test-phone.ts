import assert from 'node:assert/strict';
import type { Asset, Rating, User } from '@standfast/domain';
import type { AssessmentDraft } from '../../../src/mobile/database/assessment-drafts';
import { findAsset } from '../../../src/mobile/database/assets';
import type { LocalPhoto } from '../../../src/mobile/database/photos';
import {
  openAssessmentEditor,
  type AssessmentEditor,
} from '../../../src/mobile/services/assessments/assessment-editor';
import {
  capturePhotos,
  type PhotoFailure,
  type PhotoSource,
} from '../../../src/mobile/services/photos/capture-photos';
import { getLocalPhotoPath } from '../../../src/mobile/services/photos/photo-files';
import {
  createSessionManager,
  type SessionManager,
  type SessionState,
} from '../../../src/mobile/services/session/session-manager';
import type { UserSession } from '../../../src/mobile/services/session/user-session';
import {
  listQueueEntries,
  type QueueEntry,
} from '../../../src/mobile/services/sync/queue-entries';
import { createFakeDevice, type FakeDevice } from '../device/fake-device';
import { TEST_GPS_FIX } from '../device/fake-geolocation';
import { TEST_PASSWORD } from '../records/core-records';
import type { TestServer } from '../test-server';

type DraftTarget = Pick<AssessmentDraft, 'assetId' | 'eventId'>;

export interface AssessmentAnswers extends Partial<AssessmentDraft> {
  photoCount?: number;
}

/** The app without its screens: the real session manager and sync services on a `FakeDevice`. */
export class TestPhone {
  sessionManager: SessionManager;

  constructor(readonly device: FakeDevice) {
    this.sessionManager = createSessionManager(device);
  }

  get network(): FakeDevice['network'] {
    return this.device.network;
  }

  get sessionState(): SessionState {
    return this.sessionManager.store.getState();
  }

  get session(): UserSession {
    const state = this.sessionState;
    assert(state.status === 'signedIn', `session status is ${state.status}`);
    return state.session;
  }

  /** Also waits for the sync that signing in starts. */
  async signIn({ email }: Pick<User, 'email'>): Promise<void> {
    assert(email !== null, 'email is null');
    await this.sessionManager.signIn({ email, password: TEST_PASSWORD });
    await this.network.waitUntilIdle();
  }

  async signOut(): Promise<void> {
    await this.sessionManager.signOut();
    await this.network.waitUntilIdle();
  }

  /** Kills the app, which gets no chance to write to SQLite, and starts it on the same device. */
  async restartApp(): Promise<void> {
    this.device.sqlDriver.closeConnections();
    await this.sessionManager.suspendSession();
    this.sessionManager = createSessionManager(this.device);
    await this.sessionManager.restoreSession();
    await this.network.waitUntilIdle();
  }

  disconnect(): void {
    this.device.connectivity.setConnected(false);
  }

  /** Also waits for the sync that a reconnection starts. */
  async reconnect(): Promise<void> {
    this.device.connectivity.setConnected(true);
    await this.network.waitUntilIdle();
  }

  /** Syncs as the 30 s timer does, and waits for the uploads and pulls that follow. */
  async syncFully(): Promise<void> {
    await this.session.syncEngine.requestSync();
    await this.network.waitUntilIdle();
  }

  async capturePhotos(
    source: PhotoSource,
    maxCount = 1,
  ): Promise<{ photos: LocalPhoto[]; failure: PhotoFailure | null }> {
    const photos: LocalPhoto[] = [];
    const failure = await capturePhotos(this.session, {
      source,
      maxCount,
      async onPhoto(photo) {
        photos.push(photo);
      },
    });
    return { photos, failure };
  }

  async takePhoto(): Promise<LocalPhoto> {
    const { photos, failure } = await this.capturePhotos('camera');
    assert(photos[0], `capturePhotos returned ${failure}`);
    return photos[0];
  }

  async openDraft(target: DraftTarget): Promise<AssessmentEditor> {
    const editor = await openAssessmentEditor(this.session, target);
    assert(editor, `The replica lacks asset ${target.assetId}`);
    return editor;
  }

  /** Opens the form and completes it, by default with a yellow rating and no photos. */
  async fillDraft({
    photoCount = 0,
    ...answers
  }: DraftTarget & AssessmentAnswers): Promise<AssessmentEditor> {
    const editor = await this.openDraft(answers);
    await editor.setInitialPosition(TEST_GPS_FIX);
    await editor.updateDraft({ rating: 'yellow', damageLevel: 2, ...answers });
    for (let index = 0; index < photoCount; index++) {
      await editor.addPhoto(await this.takePhoto());
    }
    return editor;
  }

  /** Also waits for the sync that saving starts. The draft's `id` is the assessment's. */
  async saveAssessment(
    answers: DraftTarget & AssessmentAnswers,
  ): Promise<AssessmentDraft> {
    const editor = await this.fillDraft(answers);
    await editor.submitDraft();
    await this.network.waitUntilIdle();
    return editor.store.getState().draft;
  }

  /** The pending and failed items, as Profile lists them. */
  listQueue(): Promise<QueueEntry[]> {
    return listQueueEntries(this.session);
  }

  /** The asset as the screens show it, with the queue overlaid. */
  findAsset(assetId: string): Promise<Asset | null> {
    return findAsset(this.session.database, assetId);
  }

  async getRating(assetId: string): Promise<Rating | null> {
    const asset = await this.findAsset(assetId);
    assert(asset, `The replica lacks asset ${assetId}`);
    return asset.latestRating;
  }

  /** The path in `device.documentFiles` of a photo that the signed-in user took. */
  getPhotoPath(photoId: string): string {
    return getLocalPhotoPath(this.session.userId, photoId);
  }

  async close(): Promise<void> {
    // The server would finish an aborted request during the next test.
    await this.network.waitUntilIdle();
    await this.sessionManager.suspendSession();
    await this.network.waitUntilIdle();
    this.device.deleteData();
  }
}

/** The phone starts signed out, and its clock follows the server's. */
export async function createTestPhone(server: TestServer): Promise<TestPhone> {
  const phone = new TestPhone(
    createFakeDevice({ serverUrl: server.url, referenceClock: server.clock }),
  );
  await phone.sessionManager.restoreSession();
  return phone;
}
