import type { Warnings } from '@standfast/domain';
import { describe, expect, it } from 'vitest';
import {
  createAssetRecord,
  createEventRecord,
} from '../../../../tests/support/phone/replica-records';
import { createDraft, findNewWarnings, mergeWarnings } from './drafts';

const asset = createAssetRecord({
  latestRating: 'yellow',
  hazards: ['roofDamage'],
  restrictions: 'Keep out of the hall.',
});
const draft = createDraft(asset, createEventRecord().id, 'rapid');
const newWarnings: Warnings = {
  hazards: ['liveWires'],
  restrictions: 'Stay off the oval.',
};

describe('createDraft', () => {
  it('starts from the hazards and restrictions of the asset', () => {
    expect(draft).toMatchObject({
      hazards: ['roofDamage'],
      restrictions: 'Keep out of the hall.',
    });
  });

  it('has no default rating, damage level or position', () => {
    expect(draft).toMatchObject({
      rating: null,
      damageLevel: null,
      position: null,
    });
  });
});

describe('findNewWarnings', () => {
  it('returns what the asset gained after the draft was started', () => {
    expect(
      findNewWarnings(draft, {
        ...asset,
        ...newWarnings,
        hazards: ['roofDamage', 'liveWires'],
      }),
    ).toEqual(newWarnings);
  });

  it('ignores the warnings that the assessor removed', () => {
    expect(
      findNewWarnings({ ...draft, hazards: [], restrictions: '' }, asset),
    ).toBeNull();
  });

  it('ignores a hazard that the assessor has also recorded', () => {
    expect(
      findNewWarnings(
        { ...draft, hazards: ['liveWires'] },
        { ...asset, hazards: ['liveWires'] },
      ),
    ).toBeNull();
  });
});

describe('mergeWarnings', () => {
  it('keeps the warnings of the draft', () => {
    expect(mergeWarnings(draft, newWarnings)).toMatchObject({
      hazards: ['roofDamage', 'liveWires'],
      restrictions: 'Keep out of the hall.\nStay off the oval.',
    });
  });

  it('marks the warnings as known, so that the assessor can remove them', () => {
    const editedDraft = {
      ...draft,
      ...mergeWarnings(draft, newWarnings),
      hazards: [],
      restrictions: '',
    };

    expect(
      findNewWarnings(editedDraft, { ...asset, ...newWarnings }),
    ).toBeNull();
  });
});
