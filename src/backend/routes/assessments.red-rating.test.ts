import { describe, expect } from 'vitest';
import {
  pullChangePage,
  pullNotifications,
  type SignedInClient,
} from '../../../tests/support/api/requests';
import {
  changeStatus,
  fetchTasks,
} from '../../../tests/support/api/task-requests';
import { it as baseIt } from '../../../tests/support/fixtures/task-fixtures';
import {
  insertAsset,
  insertEvent,
} from '../../../tests/support/records/core-records';

const it = baseIt.extend(
  'postRedRating',
  async ({ database, postAssessment }) => {
    const { id: assetId } = await insertAsset(database, {
      name: 'Bagot Clinic',
      criticality: 'critical',
    });
    return (fields = {}, client?: SignedInClient) =>
      postAssessment({ assetId, rating: 'red', ...fields }, client);
  },
);

describe('a red rating on a critical asset', () => {
  it("creates an urgent draft due on the territory's next day", async ({
    server,
    admin,
    postRedRating,
  }) => {
    // 00:15 on 11 March in Darwin.
    server.clock.setTime('2025-03-10T14:45:00Z');

    const { body: assessment } = await postRedRating();

    expect(await fetchTasks(admin)).toMatchObject([
      {
        title: 'Make safe: Bagot Clinic',
        status: 'draft',
        priority: 'urgent',
        dueDate: '2025-03-12',
        eventId: assessment.eventId,
        sourceAssessmentId: assessment.id,
        createdBy: null,
      },
    ]);
  });

  it('notifies the coordinator who made it', async ({
    coordinator,
    postRedRating,
  }) => {
    await postRedRating({}, coordinator);

    expect(await pullNotifications(coordinator)).toMatchObject([
      {
        kind: 'redRating',
        title: 'Bagot Clinic rated unsafe',
        body: 'Urgent task T-0001 is ready to allocate.',
      },
    ]);
  });

  it('names the later rating when it arrives after one', async ({
    server,
    database,
    coordinator,
    postAssessment,
  }) => {
    server.clock.setTime('2025-03-10T12:00:00Z');
    const { id: assetId } = await insertAsset(database, {
      criticality: 'critical',
    });
    await postAssessment({
      assetId,
      rating: 'green',
      capturedAt: '2025-03-10T10:00:00Z',
    });

    await postAssessment({
      assetId,
      rating: 'red',
      capturedAt: '2025-03-10T09:00:00Z',
    });

    expect(await pullNotifications(coordinator)).toMatchObject([
      { body: expect.stringContaining('has since rated it green') },
    ]);
  });

  it('creates one task and two comments for three parallel ratings', async ({
    admin,
    postRedRating,
  }) => {
    await Promise.all([postRedRating(), postRedRating(), postRedRating()]);

    const { changes } = await pullChangePage(admin);

    const comment = { kind: 'comment', authorId: null };
    expect(changes.tasks).toHaveLength(1);
    expect(changes.taskUpdates).toMatchObject([comment, comment]);
  });

  it('notifies for each rating, but not for a repeat', async ({
    coordinator,
    postRedRating,
  }) => {
    const { body } = await postRedRating();
    await postRedRating();
    await postRedRating({ id: body.id }).expect(200);

    expect(await pullNotifications(coordinator)).toHaveLength(2);
  });

  it('creates another task once the first is allocated', async ({
    admin,
    contractorLead,
    postRedRating,
  }) => {
    await postRedRating();
    const [task] = await fetchTasks(admin);
    await changeStatus(admin, task, 'allocated', {
      contractorId: contractorLead.user.contractorId,
    });

    await postRedRating();

    expect(await fetchTasks(admin)).toHaveLength(2);
  });

  it('creates another task in another event', async ({
    database,
    admin,
    postRedRating,
  }) => {
    const { id: eventId } = await insertEvent(database);
    await postRedRating();

    await postRedRating({ eventId });

    expect(await fetchTasks(admin)).toHaveLength(2);
  });

  it('keeps the title within 120 characters', async ({
    database,
    admin,
    postRedRating,
  }) => {
    const { id: assetId } = await insertAsset(database, {
      name: 'x'.repeat(120),
      criticality: 'critical',
    });

    await postRedRating({ assetId });

    expect(await fetchTasks(admin)).toMatchObject([
      { title: `Make safe: ${'x'.repeat(108)}…` },
    ]);
  });

  it("copies nothing from the assessor's note", async ({
    admin,
    postRedRating,
  }) => {
    await postRedRating({ note: 'Suspected arson' }).expect(201);
    await postRedRating({ note: 'Suspected arson' }).expect(201);

    const { changes } = await pullChangePage(admin);

    expect(JSON.stringify([changes.tasks, changes.taskUpdates])).not.toContain(
      'arson',
    );
  });
});

describe('any other rating', () => {
  it.for([
    ['yellow', 'critical'],
    ['red', 'high'],
  ] as const)(
    'creates no task when it is %s and the criticality is %s',
    async ([rating, criticality], { database, admin, postAssessment }) => {
      const { id: assetId } = await insertAsset(database, { criticality });

      await postAssessment({ assetId, rating }).expect(201);

      expect(await fetchTasks(admin)).toEqual([]);
    },
  );
});
