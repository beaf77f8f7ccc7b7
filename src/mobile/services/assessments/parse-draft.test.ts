import { describe, expect, it } from 'vitest';
import { TEST_GPS_FIX } from '../../../../tests/support/device/fake-geolocation';
import {
  createAssetRecord,
  createEventRecord,
} from '../../../../tests/support/phone/replica-records';
import type { AssessmentDraft } from '../../database/assessment-drafts';
import type { LocalPhoto } from '../../database/photos';
import { createDraft } from './drafts';
import { parseDraft } from './parse-draft';

const draft: AssessmentDraft = {
  ...createDraft(createAssetRecord(), createEventRecord().id, 'detailed'),
  rating: 'yellow',
  damageLevel: 2,
  position: TEST_GPS_FIX,
};

function listIssuePaths(
  changes: Partial<AssessmentDraft>,
): string[] | undefined {
  return parseDraft({ ...draft, ...changes }).error?.issues.map(issue =>
    issue.path.join('.'),
  );
}

describe('parseDraft', () => {
  it('omits the elements that have no input', () => {
    const { data } = parseDraft({
      ...draft,
      elements: { ...draft.elements, walls: { condition: 3, note: '' } },
    });

    expect(data?.elements).toEqual([
      { element: 'walls', condition: 3, note: '' },
    ]);
  });

  it('requires the condition of an element that has a note', () => {
    const elements = {
      ...draft.elements,
      roof: { condition: null, note: 'Sheets lifted.' },
    };

    expect(listIssuePaths({ elements })).toEqual(['elements.1.condition']);
  });

  it('requires the condition of an element that has a photo', () => {
    const photo: LocalPhoto = {
      id: 'photo-1',
      element: 'structure',
      width: 800,
      height: 600,
      byteCount: 1000,
      takenAt: '2025-03-02T00:00:00.000Z',
    };

    expect(listIssuePaths({ photos: [photo] })).toEqual([
      'elements.0.condition',
    ]);
  });

  it('omits blank actions', () => {
    const { data } = parseDraft({
      ...draft,
      recommendedActions: ['', ' Tarp the roof ', ' '],
    });

    expect(data?.recommendedActions).toEqual(['Tarp the roof']);
  });

  it('reports an action over 120 characters at the index of its input', () => {
    expect(
      listIssuePaths({ recommendedActions: ['', 'x'.repeat(121)] }),
    ).toEqual(['recommendedActions.1']);
  });

  it.each(['-1', '12,5', '10000000001'])('rejects costText %j', costText => {
    expect(listIssuePaths({ costText })).toEqual(['estCost']);
  });
});
