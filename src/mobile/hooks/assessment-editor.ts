import type { Asset, Warnings } from '@standfast/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useStore } from 'zustand';
import type {
  AssessmentDraft,
  DraftTarget,
  ElementDraft,
} from '../database/assessment-drafts';
import { describeIssue } from '../locales/error-text';
import { formatCost } from '../locales/formatters';
import {
  openAssessmentEditor,
  type AssessmentEditor,
} from '../services/assessments/assessment-editor';
import { findNewWarnings, mergeWarnings } from '../services/assessments/drafts';
import {
  parseDraft,
  type ParsedDraft,
} from '../services/assessments/parse-draft';
import type { DraftEditorState } from '../services/drafts/draft-editor';
import { useEditorQuery } from './local-queries';

export function useAssessmentEditor(
  target: Required<DraftTarget>,
): UseQueryResult<AssessmentEditor | null> {
  return useEditorQuery(['assessment', target.assetId, target.type], session =>
    openAssessmentEditor(session, target),
  );
}

/** Messages by the path of the field in the result of `parseDraft`. */
export type DraftErrors = Partial<
  Record<
    | keyof ParsedDraft
    | `elements.${number}.${keyof ElementDraft}`
    | `recommendedActions.${number}`,
    string
  >
>;

function describeCostIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') {
    return t('assessment.cost.tooLarge', {
      maximum: formatCost(Number(issue.maximum)),
    });
  }
  return t(
    issue.code === 'too_small'
      ? 'assessment.cost.negative'
      : 'assessment.cost.unreadable',
  );
}

function findDraftErrors(
  t: TFunction,
  draft: AssessmentDraft,
): DraftErrors | null {
  const { error } = parseDraft(draft, issue =>
    issue.path?.[0] === 'estCost'
      ? describeCostIssue(t, issue)
      : describeIssue(t, issue),
  );
  return error
    ? Object.fromEntries(
        error.issues.map(issue => [issue.path.join('.'), issue.message]),
      )
    : null;
}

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
  const newWarnings = findNewWarnings(state.draft, asset);
  return {
    ...state,
    errors: findDraftErrors(t, state.draft),
    newWarnings,
    addNewWarnings() {
      if (newWarnings) {
        void editor.updateDraft(mergeWarnings(state.draft, newWarnings));
      }
    },
  };
}
