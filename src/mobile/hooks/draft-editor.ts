import type { Asset } from '@standfast/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useSession } from '../contexts/SessionContext';
import type { AssessmentDraft } from '../database/assessment-drafts';
import { describeIssue } from '../locales/error-text';
import {
  openDraftEditor,
  type DraftEditor,
  type DraftEditorState,
} from '../services/assessments/draft-editor';
import {
  findNewWarnings,
  mergeWarnings,
  type Warnings,
} from '../services/assessments/drafts';
import { completeDraftSchema } from '../services/assessments/submit-assessment';

export function useDraftEditor(
  target: Pick<AssessmentDraft, 'assetId' | 'eventId'>,
): UseQueryResult<DraftEditor | null> {
  const session = useSession();
  // Autosaves do not reload other screens, so they learn of the draft when the form closes.
  useEffect(() => session.notifyDataChange, [session]);
  return useQuery({
    queryKey: ['draftEditor', target.assetId],
    queryFn: () => openDraftEditor(session, target),
    // A static query ignores invalidation, which would replace the open form.
    staleTime: 'static',
  });
}

export type DraftErrors = Partial<Record<keyof AssessmentDraft, string[]>>;

interface DraftState extends DraftEditorState {
  /** Null when the draft is complete and valid. */
  errors: DraftErrors | null;
  newWarnings: Warnings | null;
  addNewWarnings: () => void;
}

export function useDraftState(editor: DraftEditor, asset: Asset): DraftState {
  const { t } = useTranslation();
  const state = useStore(editor.store);
  const { error } = completeDraftSchema.safeParse(state.draft, {
    error: issue => describeIssue(t, issue),
  });
  const newWarnings = findNewWarnings(state.draft, asset);
  return {
    ...state,
    errors: error ? z.flattenError(error).fieldErrors : null,
    newWarnings,
    addNewWarnings() {
      if (newWarnings) {
        void editor.updateDraft(mergeWarnings(state.draft, newWarnings));
      }
    },
  };
}
