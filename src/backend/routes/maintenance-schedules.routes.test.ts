import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { pullChangePage } from '../../../tests/support/api/requests';
import { it as apiIt } from '../../../tests/support/fixtures/api-fixtures';
import {
  insertAsset,
  insertContractor,
  insertTask,
} from '../../../tests/support/records/core-records';
import { insertSchedule } from '../../../tests/support/records/maintenance-records';

const ROUTE = '/maintenance-schedules';

const INVALID_FIELDS = [
  ['title', '  '],
  ['intervalMonths', 0],
  ['intervalMonths', 61],
  ['intervalMonths', 1.5],
  ['nextDue', '2025-02-29'],
  ['nextDue', '31/08/2025'],
  ['nextDue', '9999-12-31'],
] as const;

const it = apiIt
  .extend('postSchedule', ({ admin, asset }) => {
    return (fields: Record<string, unknown> = {}) =>
      admin.post(ROUTE).send({
        id: randomUUID(),
        assetId: asset.id,
        title: 'Clear gutters',
        intervalMonths: 6,
        nextDue: '2025-08-31',
        ...fields,
      });
  })
  /** On `asset`, with `nextDue` clamped from the 31st. */
  .extend('schedule', ({ database, asset }) =>
    insertSchedule(database, {
      assetId: asset.id,
      nextDue: '2026-02-28',
      anchorDay: 31,
    }),
  )
  .extend('patchSchedule', ({ admin, schedule }) => {
    return (fields: Record<string, unknown>) =>
      admin.patch(`${ROUTE}/${schedule.id}`).send(fields);
  })
  .extend('disabledContractor', ({ database }) =>
    insertContractor(database, { active: false }),
  );

describe('POST /maintenance-schedules', () => {
  it('creates an active schedule anchored on the day of nextDue', async ({
    postSchedule,
    asset,
  }) => {
    const response = await postSchedule().expect(201);

    expect(response.body).toEqual({
      id: expect.any(String),
      changeSequence: expect.any(Number),
      assetId: asset.id,
      title: 'Clear gutters',
      intervalMonths: 6,
      nextDue: '2025-08-31',
      anchorDay: 31,
      contractorId: null,
      active: true,
    });
  });

  it.for([1, 60])(
    'accepts an interval of %i',
    async (intervalMonths, { postSchedule }) => {
      const response = await postSchedule({ intervalMonths });

      expect(response.body).toMatchObject({ intervalMonths });
    },
  );

  it('creates one schedule from parallel repeats', async ({ postSchedule }) => {
    const id = randomUUID();

    const responses = await Promise.all([
      postSchedule({ id }),
      postSchedule({ id }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
  });

  it.for(INVALID_FIELDS)(
    'returns 400 when %s is %j',
    async ([fieldName, value], { postSchedule }) => {
      const response = await postSchedule({ [fieldName]: value });

      expectError(response, 400, 'invalid_input', [fieldName]);
    },
  );

  it.for(['assetId', 'contractorId'])(
    'returns 404 for an unknown %s',
    async (fieldName, { postSchedule }) => {
      const response = await postSchedule({ [fieldName]: randomUUID() });

      expectError(response, 404, 'not_found', [fieldName]);
    },
  );

  it('returns 422 for an archived asset', async ({
    postSchedule,
    database,
  }) => {
    const asset = await insertAsset(database, { archived: true });

    const response = await postSchedule({ assetId: asset.id });

    expectError(response, 422, 'asset_archived', ['assetId']);
  });

  it('returns 422 for a disabled firm', async ({
    postSchedule,
    disabledContractor,
  }) => {
    const response = await postSchedule({
      contractorId: disabledContractor.id,
    });

    expectError(response, 422, 'contractor_disabled', ['contractorId']);
  });
});

describe('PATCH /maintenance-schedules/:id', () => {
  it('changes only the given fields', async ({ patchSchedule, schedule }) => {
    const response = await patchSchedule({ active: false });

    expect(response.body).toEqual({
      ...schedule,
      active: false,
      changeSequence: expect.any(Number),
    });
  });

  it('resets the anchor day when nextDue changes', async ({
    patchSchedule,
  }) => {
    const response = await patchSchedule({ nextDue: '2026-03-15' });

    expect(response.body.anchorDay).toBe(15);
  });

  it('keeps the anchor day when nextDue is sent unchanged', async ({
    patchSchedule,
  }) => {
    const response = await patchSchedule({ nextDue: '2026-02-28' });

    expect(response.body.anchorDay).toBe(31);
  });

  it('returns 400 for an interval of 61', async ({ patchSchedule }) => {
    const response = await patchSchedule({ intervalMonths: 61 });

    expectError(response, 400, 'invalid_input', ['intervalMonths']);
  });

  it('returns 422 for a change to a disabled firm', async ({
    patchSchedule,
    disabledContractor,
  }) => {
    const response = await patchSchedule({
      contractorId: disabledContractor.id,
    });

    expectError(response, 422, 'contractor_disabled', ['contractorId']);
  });

  it('accepts a disabled firm that the schedule already has', async ({
    admin,
    database,
    disabledContractor: { id: contractorId },
  }) => {
    const { id } = await insertSchedule(database, { contractorId });

    const response = await admin
      .patch(`${ROUTE}/${id}`)
      .send({ title: 'Clear drains', contractorId });

    expect(response.body).toMatchObject({
      title: 'Clear drains',
      contractorId,
    });
  });
});

describe('an assessor', () => {
  it('lists the schedules', async ({ assessor, schedule }) => {
    const response = await assessor.get(ROUTE);

    expect(response.body).toEqual({ items: [schedule], nextCursor: null });
  });

  it('reads a schedule by id', async ({ assessor, schedule }) => {
    const response = await assessor.get(`${ROUTE}/${schedule.id}`);

    expect(response.body).toEqual(schedule);
  });

  it('receives schedules in the feed', async ({ assessor, schedule }) => {
    const { changes } = await pullChangePage(assessor);

    expect(changes.maintenanceSchedules).toEqual([schedule]);
  });
});

describe("the lead of a firm that holds a schedule's task", () => {
  it.beforeEach(async ({ database, schedule, contractorLead }) => {
    await insertTask(database, {
      assetId: schedule.assetId,
      scheduleId: schedule.id,
      status: 'allocated',
      contractorId: contractorLead.user.contractorId,
    });
  });

  it('lists no schedule', async ({ contractorLead }) => {
    const response = await contractorLead.get(ROUTE);

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });

  it('gets 404 for the schedule', async ({ contractorLead, schedule }) => {
    const response = await contractorLead.get(`${ROUTE}/${schedule.id}`);

    expectError(response, 404, 'not_found', ['id']);
  });

  it('receives no schedule in the feed', async ({ contractorLead }) => {
    const { changes } = await pullChangePage(contractorLead);

    expect(changes).toMatchObject({
      tasks: [{ status: 'allocated' }],
      maintenanceSchedules: [],
    });
  });
});
