import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { pullChangePage } from '../../../tests/support/api/requests';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { createJpeg } from '../../../tests/support/images';
import {
  insertContractor,
  insertUser,
} from '../../../tests/support/records/core-records';
import { updateAsset } from '../models/asset.model';
import { updateGeneration } from '../models/generation.model';
import { updateUser } from '../models/user.model';

describe('GET /sync/changes for a government user', () => {
  it('sends the whole register in a first download', async ({
    database,
    assessor,
    event,
    assessment,
    uploadPhoto,
  }) => {
    const contractor = await insertContractor(database);
    const { body: photo } = await uploadPhoto(await createJpeg());

    const page = await pullChangePage(assessor);

    expect(page).toMatchObject({ isSnapshot: false, hasMore: false });
    expect(page.changes).toMatchObject({
      users: expect.arrayContaining([assessor.user]),
      contractors: [contractor],
      events: [event],
      assets: [{ id: assessment.assetId, latestRating: assessment.rating }],
      assessments: [assessment],
      photos: [photo],
    });
  });

  it('sends no field outside the contract', async ({
    assessor,
    uploadPhoto,
  }) => {
    await uploadPhoto(await createJpeg());

    const response = await assessor.get('/sync/changes');

    expect(response.body).toEqual(await pullChangePage(assessor));
  });

  it('describes the territory', async ({ assessor }) => {
    expect((await pullChangePage(assessor)).territory).toEqual({
      name: 'Northern Territory',
      timeZone: 'Australia/Darwin',
      utcOffsetMinutes: 570,
      bounds: { west: 129, south: -26, east: 138, north: -10.8 },
    });
  });

  it('sends only the records changed since the cursor', async ({
    database,
    assessor,
    asset,
  }) => {
    const { nextCursor } = await pullChangePage(assessor);
    const renamedAsset = await updateAsset(database, asset.id, {
      name: 'Depot',
    });

    const { changes } = await pullChangePage(assessor, nextCursor);

    expect(Object.values(changes).flat()).toEqual([renamedAsset]);
  });
});

describe('GET /sync/changes for a contractor user', () => {
  it('sends a snapshot with their firm and the events, and no assets', async ({
    database,
    contractorLead,
    event,
    uploadPhoto,
  }) => {
    await insertContractor(database);
    await uploadPhoto(await createJpeg());

    expect(await pullChangePage(contractorLead)).toMatchObject({
      isSnapshot: true,
      changes: {
        contractors: [{ id: contractorLead.user.contractorId }],
        events: [event],
        assets: [],
        assessments: [],
        photos: [],
      },
    });
  });

  it("sends their firm's users, coordinators and admins, without the emails of others", async ({
    database,
    contractorLead,
  }) => {
    const { contractorId } = contractorLead.user;
    const contacts = [
      await insertUser(database, { role: 'tradeStaff', contractorId }),
      await insertUser(database, { role: 'coordinator' }),
      await insertUser(database, { role: 'admin' }),
    ];
    await insertUser(database, { role: 'assessor' });
    await insertUser(database, { role: 'tradeStaff' });

    const { changes } = await pullChangePage(contractorLead);

    expect(new Set(changes.users)).toEqual(
      new Set([
        contractorLead.user,
        ...contacts.map(user => ({ ...user, email: null })),
      ]),
    );
  });

  it('sends nothing while their visible records are unchanged', async ({
    database,
    contractorLead,
  }) => {
    const { nextCursor } = await pullChangePage(contractorLead);
    await insertContractor(database);

    const page = await pullChangePage(contractorLead, nextCursor);

    expect(page).toMatchObject({ isSnapshot: false, nextCursor });
    expect(Object.values(page.changes).flat()).toEqual([]);
  });

  it('sends a new snapshot when a record stops being visible', async ({
    database,
    contractorLead,
    coordinator,
  }) => {
    const { nextCursor } = await pullChangePage(contractorLead);
    await updateUser(database, coordinator.user.id, { role: 'assessor' });

    expect(await pullChangePage(contractorLead, nextCursor)).toMatchObject({
      isSnapshot: true,
      changes: { users: [contractorLead.user] },
    });
  });
});

describe('the cursor of GET /sync/changes', () => {
  it('gets 410 after a change of role', async ({ database, assessor }) => {
    const { nextCursor } = await pullChangePage(assessor);
    await updateUser(database, assessor.user.id, { role: 'coordinator' });

    const response = await assessor.get(`/sync/changes?since=${nextCursor}`);

    expectError(response, 410, 'cursor_scope_changed', ['since']);
  });

  it('gets 410 after a change of firm', async ({
    database,
    contractorLead,
  }) => {
    const { nextCursor } = await pullChangePage(contractorLead);
    const { id: contractorId } = await insertContractor(database);
    await updateUser(database, contractorLead.user.id, { contractorId });

    const response = await contractorLead.get(
      `/sync/changes?since=${nextCursor}`,
    );

    expectError(response, 410, 'cursor_scope_changed', ['since']);
  });

  it('reports a new generation before a change of role', async ({
    database,
    assessor,
  }) => {
    const { nextCursor } = await pullChangePage(assessor);
    await updateUser(database, assessor.user.id, { role: 'coordinator' });
    await updateGeneration(database, randomUUID());

    const response = await assessor.get(`/sync/changes?since=${nextCursor}`);

    expectError(response, 410, 'cursor_generation_changed', ['since']);
  });

  it('gets 410 when it is ahead of the database', async ({
    database,
    assessor,
  }) => {
    await insertContractor(database);
    const { nextCursor } = await pullChangePage(assessor);
    await sql`select setval('change_sequence', ${assessor.user.changeSequence})`.execute(
      database,
    );

    const response = await assessor.get(`/sync/changes?since=${nextCursor}`);

    expectError(response, 410, 'cursor_generation_changed', ['since']);
  });

  it('gets 400 when it cannot be parsed', async ({ assessor }) => {
    const response = await assessor.get('/sync/changes?since=2025-03-01');

    expectError(response, 400, 'invalid_input', ['since']);
  });
});
