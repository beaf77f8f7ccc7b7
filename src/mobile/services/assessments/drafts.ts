import type { Asset, SafetyStatus } from '@standfast/domain';
import { v4 as createUuid } from 'uuid';
import type { AssessmentDraft } from '../../database/assessment-drafts';

export type Warnings = AssessmentDraft['knownWarnings'];

/** Starts from the asset's hazards and restrictions, so that none is dropped unnoticed. */
export function createDraft(
  { id, hazards, restrictions }: Asset,
  eventId: string,
): AssessmentDraft {
  return {
    id: createUuid(),
    assetId: id,
    type: 'rapid',
    eventId,
    rating: null,
    damageLevel: null,
    hazards,
    restrictions,
    note: '',
    position: null,
    photos: [],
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
  const restrictions =
    status.restrictions === draft.knownWarnings.restrictions
      ? ''
      : status.restrictions;
  return hazards.length > 0 || restrictions !== ''
    ? { hazards, restrictions }
    : null;
}

/** The changes to `draft` that add `warnings` to its own. */
export function mergeWarnings(
  draft: AssessmentDraft,
  warnings: Warnings,
): Partial<AssessmentDraft> {
  return {
    hazards: [...draft.hazards, ...warnings.hazards],
    restrictions: [draft.restrictions, warnings.restrictions]
      .filter(Boolean)
      .join('\n'),
    knownWarnings: {
      hazards: [...draft.knownWarnings.hazards, ...warnings.hazards],
      restrictions: warnings.restrictions || draft.knownWarnings.restrictions,
    },
  };
}
