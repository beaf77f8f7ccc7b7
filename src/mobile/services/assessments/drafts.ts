import type { AssessmentType, Asset, SafetyStatus } from '@standfast/domain';
import { v4 as createUuid } from 'uuid';
import type {
  AssessmentDraft,
  ElementDraft,
} from '../../database/assessment-drafts';

export type Warnings = AssessmentDraft['knownWarnings'];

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
  const knownHazards = [...draft.knownWarnings.hazards, ...draft.hazards];
  const hazards = status.hazards.filter(
    hazard => !knownHazards.includes(hazard),
  );
  const knownLines =
    `${draft.knownWarnings.restrictions}\n${draft.restrictions}`.split('\n');
  const restrictions = status.restrictions
    .split('\n')
    .filter(line => !knownLines.includes(line))
    .join('\n');
  return hazards.length > 0 || restrictions !== ''
    ? { hazards, restrictions }
    : null;
}

function appendWarnings(first: Warnings, second: Warnings): Warnings {
  return {
    hazards: [...first.hazards, ...second.hazards],
    restrictions: [first.restrictions, second.restrictions]
      .filter(Boolean)
      .join('\n'),
  };
}

/** The changes to `draft` that add `warnings` to its own. */
export function mergeWarnings(
  draft: AssessmentDraft,
  warnings: Warnings,
): Partial<AssessmentDraft> {
  return {
    ...appendWarnings(draft, warnings),
    knownWarnings: appendWarnings(draft.knownWarnings, warnings),
  };
}
