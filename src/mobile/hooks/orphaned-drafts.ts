import { useStore } from 'zustand';
import type { AssessmentDraft } from '../database/assessment-drafts';
import type { AssessmentEditor } from '../services/assessments/assessment-editor';
import { parseDraft } from '../services/assessments/parse-draft';

/** Unlike `useDraftState`, this does not need the draft's asset. */
export function useOrphanedDraft(editor: AssessmentEditor): {
  draft: AssessmentDraft;
  isComplete: boolean;
} {
  const { draft } = useStore(editor.store);
  return { draft, isComplete: parseDraft(draft).success };
}
