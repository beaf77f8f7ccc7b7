import { describe, expect, vi } from 'vitest';
import {
  pullNotifications,
  type SignedInClient,
} from '../../../tests/support/api/requests';
import { changeStatus } from '../../../tests/support/api/task-requests';
import { it as baseIt } from '../../../tests/support/fixtures/task-fixtures';
import { updateUser } from '../models/user.model';

const it = baseIt
  .extend(
    'allocateDraft',
    ({ admin, contractorLead, draft }) =>
      () =>
        changeStatus(admin, draft, 'allocated', {
          contractorId: contractorLead.user.contractorId,
        }),
  )
  .extend('notification', async ({ allocateDraft, contractorLead }) => {
    await allocateDraft();
    const [notification] = await pullNotifications(contractorLead);
    return notification;
  })
  .extend('sendSpy', ({ server }, { onCleanup }) => {
    const spy = vi.spyOn(server.dependencies.pushGateway, 'send');
    onCleanup(() => spy.mockRestore());
    return spy;
  });

function postRead(client: SignedInClient, id: string) {
  return client.post('/notifications/read').send({ ids: [id] });
}

describe('a notification', () => {
  it('is pushed with the task and the asset', async ({
    server,
    allocateDraft,
    contractorLead,
  }) => {
    const task = await allocateDraft();

    expect(server.pushGateway.sends).toEqual([
      {
        userIds: [contractorLead.user.id],
        title: 'New job at Nightcliff Primary School',
        body: 'T-0001 “Replace roof sheets” is yours to accept or decline.',
        data: { kind: 'allocate', taskId: task.id },
      },
    ]);
  });

  it('is in the feed by the time that it is pushed', async ({
    sendSpy,
    allocateDraft,
    contractorLead,
  }) => {
    let notificationCount = 0;
    sendSpy.mockImplementation(async () => {
      notificationCount = (await pullNotifications(contractorLead)).length;
    });

    await allocateDraft();

    expect(notificationCount).toBe(1);
  });

  it('is stored, and the request succeeds, when the push fails', async ({
    sendSpy,
    allocateDraft,
    contractorLead,
  }) => {
    sendSpy.mockRejectedValue(new Error('gateway is unavailable'));

    await allocateDraft();

    expect(await pullNotifications(contractorLead)).toHaveLength(1);
  });

  it('does not follow its recipient to another firm', async ({
    database,
    notification,
    contractorLead,
    otherLead,
  }) => {
    await updateUser(database, notification.userId, {
      contractorId: otherLead.user.contractorId,
    });

    expect(await pullNotifications(contractorLead)).toEqual([]);
  });
});

describe('POST /notifications/read', () => {
  it('sets readAt', async ({ contractorLead, notification }) => {
    const { body } = await postRead(contractorLead, notification.id);

    expect(body.notifications).toMatchObject([
      { id: notification.id, readAt: expect.any(String) },
    ]);
  });

  it('changes nothing on a repeat', async ({
    contractorLead,
    notification,
  }) => {
    const { body } = await postRead(contractorLead, notification.id);

    await postRead(contractorLead, notification.id).expect(200, body);
  });

  it("ignores another user's notification", async ({
    admin,
    contractorLead,
    notification,
  }) => {
    await postRead(admin, notification.id).expect(200, { notifications: [] });

    expect(await pullNotifications(contractorLead)).toEqual([notification]);
  });
});

describe('POST /device-tokens', () => {
  it('moves a token to the user who registered it last', async ({
    database,
    admin,
    assessor,
  }) => {
    const deviceToken = { token: 'installation-1', platform: 'android' };

    await admin
      .post('/device-tokens')
      .send(deviceToken)
      .expect(200, deviceToken);
    await assessor.post('/device-tokens').send(deviceToken);

    expect(
      await database.selectFrom('deviceTokens').selectAll().execute(),
    ).toEqual([{ ...deviceToken, userId: assessor.user.id }]);
  });
});
