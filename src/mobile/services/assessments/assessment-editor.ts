import {
  deleteDraft,
  findDraft,
  upsertDraft,
  type AssessmentDraft,
  type CapturedPosition,
  type DraftTarget,
} from '../../database/assessment-drafts';
import { findAsset } from '../../database/assets';
import { createDraftEditor, type DraftEditor } from '../drafts/draft-editor';
import type { UserSession } from '../session/user-session';
import { createDraft } from './drafts';
import { createObservation } from './observation';
import { submitAssessment } from './submit-assessment';

export interface AssessmentEditor extends DraftEditor<AssessmentDraft> {
  /** Sets the position unless the draft has one, such as a pin placed while GPS was searching. */
  setInitialPosition: (position: CapturedPosition) => Promise<void>;
}

/**
 * Resumes the asset's stored draft of `type`, or starts one under `eventId`.
 * Returns null when the replica has no such asset.
 */
export async function openAssessmentEditor(
  session: UserSession,
  { assetId, eventId, type = 'rapid' }: DraftTarget,
): Promise<AssessmentEditor | null> {
  const storedDraft = await findDraft(session.database, { assetId, type });
  const asset = await findAsset(session.database, assetId);
  const initialDraft =
    storedDraft ?? (asset && createDraft(asset, eventId, type));
  if (!initialDraft) {
    return null;
  }

  const editor = createDraftEditor(
    session,
    {
      draft: initialDraft,
      autosaveStatus: storedDraft ? 'saved' : 'untouched',
    },
    { upsertDraft, deleteDraft, submitDraft: submitAssessment },
  );
  return {
    ...editor,
    async updateDraft(changes) {
      if (!changes.rating) {
        return editor.updateDraft(changes);
      }
      // The rating must show before the database read that creates its observation.
      // If that read fails or is unfinished, `submitAssessment` creates the observation.
      void editor.updateDraft({ ...changes, observation: null });
      const observation = await createObservation(session, assetId).catch(
        () => null,
      );
      return editor.updateDraft({ observation });
    },
    async setInitialPosition(position) {
      const { draft, autosaveStatus } = editor.store.getState();
      if (draft.position !== null) {
        return;
      }
      if (autosaveStatus === 'untouched') {
        editor.store.setState({ draft: { ...draft, position } });
      } else {
        await editor.updateDraft({ position });
      }
    },
  };
}
