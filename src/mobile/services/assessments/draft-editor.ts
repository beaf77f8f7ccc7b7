import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  deleteDraft,
  findDraft,
  upsertDraft,
  type AssessmentDraft,
  type CapturedPosition,
  type LocalPhoto,
} from '../../database/assessment-drafts';
import { findAsset } from '../../database/assets';
import type { UserSession } from '../auth/user-session';
import { deleteLocalPhotos } from '../photos/photo-files';
import { createDraft } from './drafts';
import { submitAssessment } from './submit-assessment';

export interface DraftEditorState {
  draft: AssessmentDraft;
  /** An `untouched` draft is not stored, so opening the form by mistake leaves nothing behind. */
  autosaveStatus: 'untouched' | 'saved' | 'failed';
}

/** Holds the draft of an open form and stores it on every change. Sync never modifies it. */
export interface DraftEditor {
  store: StoreApi<DraftEditorState>;
  /** Never rejects: a failed write sets `autosaveStatus`, and the next change repeats it. */
  updateDraft: (changes: Partial<AssessmentDraft>) => Promise<void>;
  /** Sets the position unless the draft has one, such as a pin placed while GPS was searching. */
  setInitialPosition: (position: CapturedPosition) => Promise<void>;
  addPhoto: (photo: LocalPhoto) => Promise<void>;
  removePhoto: (photoId: string) => Promise<void>;
  submitDraft: () => Promise<void>;
  discardDraft: () => Promise<void>;
}

function createDraftEditor(
  session: UserSession,
  initialState: DraftEditorState,
): DraftEditor {
  const { database, device } = session;
  const store = createStore<DraftEditorState>(() => initialState);
  // With `isClosed`, prevents a late autosave from recreating a submitted or discarded draft.
  const mutex = new Mutex();
  let isClosed = false;

  function getDraft(): AssessmentDraft {
    return store.getState().draft;
  }

  async function autosaveDraft(): Promise<void> {
    if (isClosed) {
      return;
    }
    try {
      await upsertDraft(database, getDraft(), device.clock.now());
      store.setState({ autosaveStatus: 'saved' });
    } catch {
      store.setState({ autosaveStatus: 'failed' });
    }
  }

  function updateDraft(changes: Partial<AssessmentDraft>): Promise<void> {
    store.setState({ draft: { ...getDraft(), ...changes } });
    return mutex.runExclusive(autosaveDraft);
  }

  return {
    store,
    updateDraft,

    async setInitialPosition(position) {
      const { draft, autosaveStatus } = store.getState();
      if (draft.position !== null) {
        return;
      }
      if (autosaveStatus === 'untouched' && !mutex.isLocked()) {
        store.setState({ draft: { ...draft, position } });
      } else {
        await updateDraft({ position });
      }
    },

    addPhoto: photo => updateDraft({ photos: [...getDraft().photos, photo] }),

    async removePhoto(photoId) {
      await updateDraft({
        photos: getDraft().photos.filter(photo => photo.id !== photoId),
      });
      // After a failed write, the stored draft still refers to the file.
      if (store.getState().autosaveStatus === 'saved' && !isClosed) {
        await deleteLocalPhotos(session, [photoId]);
      }
    },

    submitDraft: () =>
      mutex.runExclusive(async () => {
        await submitAssessment(session, getDraft());
        isClosed = true;
      }),

    discardDraft: () =>
      mutex.runExclusive(async () => {
        const { id, photos } = getDraft();
        await deleteDraft(database, id);
        isClosed = true;
        await deleteLocalPhotos(
          session,
          photos.map(photo => photo.id),
        );
      }),
  };
}

/**
 * Resumes the asset's stored draft, or starts one under `eventId`.
 * Returns null when the replica has no such asset.
 */
export async function openDraftEditor(
  session: UserSession,
  { assetId, eventId }: Pick<AssessmentDraft, 'assetId' | 'eventId'>,
): Promise<DraftEditor | null> {
  const storedDraft = await findDraft(session.database, {
    assetId,
    type: 'rapid',
  });
  if (storedDraft) {
    return createDraftEditor(session, {
      draft: storedDraft,
      autosaveStatus: 'saved',
    });
  }
  const asset = await findAsset(session.database, assetId);
  return (
    asset &&
    createDraftEditor(session, {
      draft: createDraft(asset, eventId),
      autosaveStatus: 'untouched',
    })
  );
}
