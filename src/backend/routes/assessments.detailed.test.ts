import { assessmentSchema } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { postPhoto, SMALL_JPEG } from '../../../tests/support/api/requests';
import { it } from '../../../tests/support/fixtures/task-fixtures';

const ROOF = { element: 'roof', condition: 4, note: 'Sheets lifted.' };

describe('POST /assessments with type detailed', () => {
  it('stores the elements, cost and recommended actions', async ({
    postAssessment,
    coordinator,
  }) => {
    const findings = {
      type: 'detailed',
      elements: [ROOF, { element: 'access', condition: 1, note: '' }],
      estCost: 12500.5,
      recommendedActions: [
        'Tarp the roof',
        'Replace "B" block\'s {ceiling}, 20 m²',
      ],
    };

    const { body } = await postAssessment(findings).expect(201);

    const response = await coordinator.get(`/assessments/${body.id}`);
    expect(assessmentSchema.strict().parse(response.body)).toMatchObject(
      findings,
    );
  });

  it.for([0, 10_000_000_000])(
    'accepts a cost of %d',
    async (estCost, { postAssessment }) => {
      const response = await postAssessment({ type: 'detailed', estCost });

      expect(response.body.estCost).toBe(estCost);
    },
  );

  it.for([
    ['estCost', { estCost: -1 }],
    ['estCost', { estCost: 10_000_000_001 }],
    ['estCost', { estCost: '12,500' }],
    ['elements', { elements: [ROOF, ROOF] }],
    ['elements.0.condition', { elements: [{ ...ROOF, condition: 6 }] }],
    ['elements.0.element', { elements: [{ ...ROOF, element: 'garden' }] }],
    ['recommendedActions.0', { recommendedActions: [' '] }],
  ] as const)(
    'returns 400 naming %s for %j',
    async ([fieldName, fields], { postAssessment }) => {
      const response = await postAssessment({ type: 'detailed', ...fields });

      expectError(response, 400, 'invalid_input', [fieldName]);
    },
  );
});

describe('POST /photos', () => {
  it("stores the element of a detailed assessment's photo", async ({
    postAssessment,
    assessor,
  }) => {
    const { body } = await postAssessment({ type: 'detailed' });

    const response = await postPhoto(assessor, SMALL_JPEG, {
      ownerId: body.id,
      element: 'roof',
    });

    expect(response.body.element).toBe('roof');
  });

  it("ignores the element of a rapid assessment's photo", async ({
    uploadPhoto,
  }) => {
    const response = await uploadPhoto(SMALL_JPEG, { element: 'roof' });

    expect(response.body.element).toBeNull();
  });

  it("ignores the element of a task's photo", async ({
    coordinator,
    draft,
  }) => {
    const response = await postPhoto(coordinator, SMALL_JPEG, {
      ownerType: 'task',
      ownerId: draft.id,
      element: 'roof',
    });

    expect(response.body.element).toBeNull();
  });

  it('accepts 30 of 31 parallel photos for a detailed assessment', async ({
    postAssessment,
    assessor,
  }) => {
    const { body } = await postAssessment({ type: 'detailed' });

    const responses = await Promise.all(
      Array.from({ length: 31 }, () =>
        postPhoto(assessor, SMALL_JPEG, { ownerId: body.id }),
      ),
    );

    const errorCodes = responses.flatMap(
      response => response.body.error?.code ?? [],
    );
    expect(errorCodes).toEqual(['photo_limit_reached']);
  });
});
