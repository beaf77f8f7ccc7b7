import { randomUUID } from 'node:crypto';
import { buildActionTask, type Assessment } from '@standfast/domain';
import { describe, expect } from 'vitest';
import {
  countPendingReviews,
  listPendingReviews,
} from '../../src/mobile/database/recommendations';
import {
  createActionTask,
  markAssessmentReviewed,
} from '../../src/mobile/services/assessments/recommendations';
import { voidAssessment } from '../../src/mobile/services/assessments/void-assessment';
import { it as syncIt } from '../support/fixtures/sync-fixtures';
import { insertAsset } from '../support/records/core-records';
import {
  listServerAssessments,
  listServerPhotos,
} from '../support/records/server-queries';

const FIRST_PAGE = { offset: 0, limit: 10 };

function buildTaskInput(assessment: Assessment, actionIndex: number) {
  return {
    ...buildActionTask(assessment, actionIndex, '2025-03-10'),
    id: randomUUID(),
  };
}

const it = syncIt
  .extend('editor', async ({ phone, target }) => {
    phone.disconnect();
    const editor = await phone.fillDraft({
      ...target,
      type: 'detailed',
      costText: '$12,500',
      recommendedActions: ['Tarp the roof', ''],
    });
    const { elements } = editor.store.getState().draft;
    await editor.updateDraft({
      elements: { ...elements, roof: { condition: 4, note: 'Sheets lifted.' } },
    });
    await editor.addPhoto({ ...(await phone.takePhoto()), element: 'roof' });
    return editor;
  })
  .extend('session', ({ coordinatorPhone }) => coordinatorPhone.session)
  /** Posts an assessment with two actions, and downloads it to `coordinatorPhone`. */
  .extend('receiveAssessment', ({ postAssessment, coordinatorPhone }) => {
    return async (fields = {}): Promise<Assessment> => {
      const response = await postAssessment({
        type: 'detailed',
        recommendedActions: ['Tarp the roof', 'Replace the ceiling'],
        ...fields,
      }).expect(201);
      await coordinatorPhone.syncFully();
      return response.body;
    };
  });

describe('a detailed draft', () => {
  it('is restored after a restart', async ({ phone, target, editor }) => {
    const expectedDraft = editor.store.getState().draft;

    await phone.restartApp();

    const resumedEditor = await phone.openDraft({
      ...target,
      type: 'detailed',
    });
    expect(resumedEditor.store.getState().draft).toEqual(expectedDraft);
  });

  it('is kept when a rapid assessment of its asset is saved', async ({
    phone,
    target,
    editor,
  }) => {
    const expectedDraft = editor.store.getState().draft;

    await phone.saveAssessment({ ...target, rating: 'red' });

    const resumedEditor = await phone.openDraft({
      ...target,
      type: 'detailed',
    });
    expect(resumedEditor.store.getState().draft).toEqual(expectedDraft);
  });

  it('reaches the server in full after being saved offline', async ({
    phone,
    editor,
    database,
  }) => {
    await editor.submitDraft();

    await phone.reconnect();

    expect(await listServerAssessments(database)).toMatchObject([
      {
        type: 'detailed',
        elements: [{ element: 'roof', condition: 4, note: 'Sheets lifted.' }],
        estCost: 12500,
        recommendedActions: ['Tarp the roof'],
      },
    ]);
    expect(await listServerPhotos(database)).toMatchObject([
      { element: 'roof' },
    ]);
  });
});

describe('the pending reviews', () => {
  it('start with the most severe rating', async ({
    receiveAssessment,
    session,
  }) => {
    await receiveAssessment({ rating: 'yellow' });
    await receiveAssessment({ rating: 'red' });

    expect(
      await listPendingReviews(session.database, FIRST_PAGE),
    ).toMatchObject([{ rating: 'red' }, { rating: 'yellow' }]);
  });

  it('count only the actions that have no task', async ({
    receiveAssessment,
    session,
  }) => {
    const assessment = await receiveAssessment();

    await createActionTask(session, buildTaskInput(assessment, 0));

    expect(await countPendingReviews(session.database)).toEqual({
      assessmentCount: 1,
      actionCount: 1,
    });
  });

  it("do not count a red rating's urgent task as an action's", async ({
    receiveAssessment,
    session,
    database,
  }) => {
    const { id: assetId } = await insertAsset(database, {
      criticality: 'critical',
    });

    await receiveAssessment({ assetId, rating: 'red' });

    expect(
      await listPendingReviews(session.database, FIRST_PAGE),
    ).toMatchObject([
      { pendingActionCount: 2, tasks: [{ priority: 'urgent' }] },
    ]);
  });

  it('omit an assessment once every action has a task', async ({
    receiveAssessment,
    session,
  }) => {
    const assessment = await receiveAssessment();

    await createActionTask(session, buildTaskInput(assessment, 0));
    await createActionTask(session, buildTaskInput(assessment, 1));

    expect(await listPendingReviews(session.database, FIRST_PAGE)).toEqual([]);
  });

  it('omit a reviewed assessment', async ({ receiveAssessment, session }) => {
    const { id } = await receiveAssessment();

    await markAssessmentReviewed(session, id);

    expect(await listPendingReviews(session.database, FIRST_PAGE)).toEqual([]);
  });

  it('omit a voided assessment', async ({ receiveAssessment, session }) => {
    const { id } = await receiveAssessment();

    await voidAssessment(session, id, { reason: 'Wrong building' });

    expect(await listPendingReviews(session.database, FIRST_PAGE)).toEqual([]);
  });

  it("show another user's task after a conversion is refused", async ({
    receiveAssessment,
    coordinatorPhone,
    session,
    admin,
  }) => {
    const assessment = await receiveAssessment();
    await admin.post('/tasks').send(buildTaskInput(assessment, 0)).expect(201);

    await expect(
      createActionTask(session, buildTaskInput(assessment, 0)),
    ).rejects.toMatchObject({ code: 'action_has_task' });

    await coordinatorPhone.network.waitUntilIdle();
    expect(
      await listPendingReviews(session.database, FIRST_PAGE),
    ).toMatchObject([{ tasks: [{ createdBy: admin.user.id }] }]);
  });
});
