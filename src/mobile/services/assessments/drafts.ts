import {
  combineWarnings,
  hasWarnings,
  subtractWarnings,
  type AssessmentType,
  type Asset,
  type SafetyStatus,
  type Warnings,
} from '@standfast/domain';
import { v4 as createUuid } from 'uuid';
import type {
  AssessmentDraft,
  ElementDraft,
} from '../../database/assessment-drafts';

const UNINSPECTED_ELEMENT: ElementDraft = { condition: null, note: '' };

/** Starts from the asset's hazards and restrictions, so that none is dropped unnoticed. */
export function createDraft(
  { id, hazards, restrictions }: Asset,
  eventId: string,
  type: AssessmentType,
): AssessmentDraft {
  return {
    id: createUuid(),
    assetId: id,
    type,
    eventId,
    rating: null,
    observation: null,
    damageLevel: null,
    hazards,
    restrictions,
    note: '',
    position: null,
    photos: [],
    elements: {
      structure: UNINSPECTED_ELEMENT,
      roof: UNINSPECTED_ELEMENT,
      walls: UNINSPECTED_ELEMENT,
      services: UNINSPECTED_ELEMENT,
      access: UNINSPECTED_ELEMENT,
    },
    costText: '',
    recommendedActions: [],
    knownWarnings: { hazards, restrictions },
  };
}

/** The hazards and restrictions that the asset gained after the draft was started, if any. */
export function findNewWarnings(
  draft: AssessmentDraft,
  status: SafetyStatus,
): Warnings | null {
  const warnings = subtractWarnings(
    status,
    combineWarnings(draft.knownWarnings, draft),
  );
  return hasWarnings(warnings) ? warnings : null;
}

/** The changes to `draft` that add `warnings` to its own. */
export function mergeWarnings(
  draft: AssessmentDraft,
  warnings: Warnings,
): Partial<AssessmentDraft> {
  return {
    ...combineWarnings(draft, warnings),
    knownWarnings: combineWarnings(draft.knownWarnings, warnings),
  };
}
