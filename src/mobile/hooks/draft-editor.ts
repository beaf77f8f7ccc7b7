import type { Asset } from '@standfast/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';
import type { AssessmentDraft } from '../database/assessment-drafts';
import { describeIssue } from '../locales/error-text';
import {
  openDraftEditor,
  type AssessmentEditor,
} from '../services/assessments/draft-editor';
import {
  findNewWarnings,
  mergeWarnings,
  type Warnings,
} from '../services/assessments/drafts';
import { completeDraftSchema } from '../services/assessments/submit-assessment';
import type { DraftEditorState } from '../services/drafts/draft-editor';
import { useEditorQuery } from './local-queries';

export function useDraftEditor(
  target: Pick<AssessmentDraft, 'assetId' | 'eventId'>,
): UseQueryResult<AssessmentEditor | null> {
  return useEditorQuery(['assessment', target.assetId], session =>
    openDraftEditor(session, target),
  );
}

export type DraftErrors = Partial<Record<keyof AssessmentDraft, string[]>>;

interface DraftState extends DraftEditorState<AssessmentDraft> {
  /** Null when the draft is complete and valid. */
  errors: DraftErrors | null;
  newWarnings: Warnings | null;
  addNewWarnings: () => void;
}

export function useDraftState(
  editor: AssessmentEditor,
  asset: Asset,
): DraftState {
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
