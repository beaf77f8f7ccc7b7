import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalPhoto } from '../../database/photos';
import type { LocalDatabase } from '../../database/tables';
import { deleteLocalPhotos } from '../photos/photo-files';
import type { UserSession } from '../session/user-session';

export interface BaseDraft {
  id: string;
  photos: LocalPhoto[];
}

export interface DraftEditorState<Draft> {
  draft: Draft;
  /** An `untouched` draft is not stored. */
  autosaveStatus: 'untouched' | 'saving' | 'saved' | 'failed';
  /** True once the draft is submitted or discarded. */
  isClosed?: boolean;
}

/** Holds the draft of an open form and stores it on every change. Sync never modifies it. */
export interface DraftEditor<Draft> {
  store: StoreApi<DraftEditorState<Draft>>;
  /** Never rejects: a failed write sets `autosaveStatus`, and the next change repeats it. */
  updateDraft: (changes: Partial<Draft>) => Promise<void>;
  addPhoto: (photo: LocalPhoto) => Promise<void>;
  removePhoto: (photoId: string) => Promise<void>;
  submitDraft: () => Promise<void>;
  discardDraft: () => Promise<void>;
}

interface DraftOperations<Draft> {
  upsertDraft: (
    database: LocalDatabase,
    draft: Draft,
    now: Date,
  ) => Promise<void>;
  deleteDraft: (database: LocalDatabase, draftId: string) => Promise<void>;
  /** Must replace the stored draft with queue items in one transaction. */
  submitDraft: (session: UserSession, draft: Draft) => Promise<void>;
}

export function createDraftEditor<Draft extends BaseDraft>(
  session: UserSession,
  initialState: DraftEditorState<Draft>,
  operations: DraftOperations<Draft>,
): DraftEditor<Draft> {
  const { database, device } = session;
  const store = createStore<DraftEditorState<Draft>>(() => initialState);
  // With `isClosed`, prevents a late autosave from recreating a submitted or discarded draft.
  const mutex = new Mutex();
  let submittedDraft: Draft | null = null;

  function isClosed(): boolean {
    return store.getState().isClosed ?? false;
  }

  function getDraft(): Draft {
    return store.getState().draft;
  }

  async function autosaveDraft(): Promise<void> {
    if (isClosed()) {
      return;
    }
    try {
      await operations.upsertDraft(database, getDraft(), device.clock.now());
      store.setState({ autosaveStatus: 'saved' });
    } catch {
      store.setState({ autosaveStatus: 'failed' });
    }
  }

  function updateDraft(
    changes: Partial<Draft> | Pick<BaseDraft, 'photos'>,
  ): Promise<void> {
    store.setState(({ draft, autosaveStatus }) => ({
      draft: { ...draft, ...changes },
      autosaveStatus:
        autosaveStatus === 'untouched' ? 'saving' : autosaveStatus,
    }));
    return mutex.runExclusive(autosaveDraft);
  }

  return {
    store,
    updateDraft,

    addPhoto: photo => updateDraft({ photos: [...getDraft().photos, photo] }),

    async removePhoto(photoId) {
      await updateDraft({
        photos: getDraft().photos.filter(photo => photo.id !== photoId),
      });
      // After a failed write, the stored draft still refers to the file.
      if (store.getState().autosaveStatus === 'saved' && !isClosed()) {
        await deleteLocalPhotos(session, [photoId]);
      }
    },

    submitDraft: () =>
      mutex.runExclusive(async () => {
        const draft = getDraft();
        // The queue ignores a repeated id, so these changes would be lost without an error.
        if (isClosed() && draft !== submittedDraft) {
          throw new Error(`Draft ${draft.id} changed after it was closed`);
        }
        await operations.submitDraft(session, draft);
        submittedDraft = draft;
        store.setState({ autosaveStatus: 'saved', isClosed: true });
      }),

    discardDraft: () =>
      mutex.runExclusive(async () => {
        // The photos of a submitted draft belong to the queue.
        if (isClosed()) {
          return;
        }
        const { id, photos } = getDraft();
        await operations.deleteDraft(database, id);
        store.setState({ isClosed: true });
        await deleteLocalPhotos(
          session,
          photos.map(photo => photo.id),
        );
      }),
  };
}
