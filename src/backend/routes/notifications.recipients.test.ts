import { describe, expect } from 'vitest';
import {
  createSignedInClient,
  pullNotifications,
} from '../../../tests/support/api/requests';
import {
  changeStatus,
  postAssignee,
  postTaskPhoto,
} from '../../../tests/support/api/task-requests';
import { it as baseIt } from '../../../tests/support/fixtures/task-fixtures';
import { insertAsset } from '../../../tests/support/records/core-records';
import { updateUser } from '../models/user.model';

/** Two coordinators and leads, so that one can act and the other be notified. */
const it = baseIt
  .extend(
    'clients',
    async ({
      server,
      admin,
      coordinator,
      assessor,
      contractorLead,
      tradeStaff,
      otherLead,
    }) => {
      const { contractorId } = contractorLead.user;
      return {
        admin,
        coordinator,
        assessor,
        otherLead,
        lead: contractorLead,
        assignee: tradeStaff,
        secondCoordinator: await createSignedInClient(server, {
          role: 'coordinator',
        }),
        secondLead: await createSignedInClient(server, {
          role: 'contractorLead',
          contractorId,
        }),
        colleague: await createSignedInClient(server, {
          role: 'tradeStaff',
          contractorId,
        }),
      };
    },
  )
  /** Returns the name of a client for each notification in its feed. */
  .extend('listRecipients', ({ clients }) => async () => {
    const names = [];
    for (const [name, client] of Object.entries(clients)) {
      const notifications = await pullNotifications(client);
      names.push(...notifications.map(() => name));
    }
    return names.sort();
  });

const COORDINATORS = ['coordinator', 'secondCoordinator'];
const LEADS = ['lead', 'secondLead'];
const HOLDERS = ['assignee', ...LEADS];

describe('the recipients of a notification', () => {
  it.for([
    ['draft', 'allocated', LEADS, 'coordinator'],
    ['allocated', 'accepted', [], 'lead'],
    ['allocated', 'declined', COORDINATORS, 'lead'],
    ['accepted', 'inProgress', [], 'assignee'],
    ['inProgress', 'completed', COORDINATORS, 'assignee'],
    ['completed', 'verified', [], 'coordinator'],
    ['completed', 'inProgress', HOLDERS, 'coordinator'],
    ['accepted', 'draft', HOLDERS, 'coordinator'],
    ['accepted', 'cancelled', HOLDERS, 'coordinator'],
    ['draft', 'cancelled', [], 'coordinator'],
  ] as const)(
    'from %s to %s are %j',
    async (
      [fromStatus, toStatus, expectedNames, actorName],
      { clients, listRecipients, insertFirmTask },
    ) => {
      const task = await insertFirmTask(fromStatus);
      await postTaskPhoto(clients[actorName], task);

      await changeStatus(clients[actorName], task, toStatus, {
        contractorId: clients.lead.user.contractorId,
        text: 'No crew available',
      });

      expect(await listRecipients()).toEqual(expectedNames);
    },
  );

  it.for([
    ['colleague', ['colleague']],
    ['lead', []],
    ['assignee', []],
  ] as const)(
    "for the lead's assignment to %s are %j",
    async (
      [assigneeName, expectedNames],
      { clients, listRecipients, insertFirmTask },
    ) => {
      const task = await insertFirmTask('accepted');

      await postAssignee(
        clients.lead,
        task,
        clients[assigneeName].user.id,
      ).expect(200);

      expect(await listRecipients()).toEqual(expectedNames);
    },
  );

  it('for a red rating are the coordinators', async ({
    database,
    listRecipients,
    postAssessment,
  }) => {
    const { id: assetId } = await insertAsset(database, {
      criticality: 'critical',
    });

    await postAssessment({ assetId, rating: 'red' });

    expect(await listRecipients()).toEqual(COORDINATORS);
  });

  it('exclude a disabled user', async ({
    server,
    database,
    clients,
    draft,
  }) => {
    const { id, contractorId } = clients.lead.user;
    await updateUser(database, clients.secondLead.user.id, { active: false });

    await changeStatus(clients.admin, draft, 'allocated', { contractorId });

    expect(server.pushGateway.sends).toMatchObject([{ userIds: [id] }]);
  });
});
