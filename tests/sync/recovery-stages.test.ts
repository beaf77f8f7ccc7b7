import { describe, expect } from 'vitest';
import { listAssetPins } from '../../src/mobile/database/assets';
import { it as syncIt } from '../support/fixtures/sync-fixtures';
import { insertTask } from '../support/records/core-records';

const BEFORE_THE_RATING = '2025-03-01T00:00:00.000Z';

const it = syncIt
  .extend('insertRepair', ({ database, target }) => {
    return (fields: Parameters<typeof insertTask>[1]) =>
      insertTask(database, { ...target, ...fields });
  })
  .extend('listStages', ({ phone }) => {
    return async () => {
      await phone.syncFully();
      const stages = [];
      for (const recoveryStage of ['needsTask', 'readyToReassess'] as const) {
        const pins = await listAssetPins(phone.session.database, {
          recoveryStage,
        });
        stages.push(...pins.map(() => recoveryStage));
      }
      return stages;
    };
  });

describe('a red asset', () => {
  it.beforeEach(async ({ saveAssessment }) => {
    await saveAssessment({ rating: 'red' });
  });

  it('needs a task when it has none', async ({ listStages }) => {
    expect(await listStages()).toEqual(['needsTask']);
  });

  it('needs a task when its only one was cancelled', async ({
    insertRepair,
    listStages,
  }) => {
    await insertRepair({ status: 'cancelled' });

    expect(await listStages()).toEqual(['needsTask']);
  });

  it('needs a task when it was rated after its last repair', async ({
    insertRepair,
    listStages,
  }) => {
    await insertRepair({
      status: 'verified',
      statusChangedAt: BEFORE_THE_RATING,
    });

    expect(await listStages()).toEqual(['needsTask']);
  });

  it('is in neither stage while a repair awaits verification', async ({
    insertRepair,
    listStages,
  }) => {
    await insertRepair({ status: 'verified' });
    await insertRepair({ status: 'completed' });

    expect(await listStages()).toEqual([]);
  });

  it('is ready to reassess when its repairs are verified', async ({
    insertRepair,
    listStages,
  }) => {
    await insertRepair({ status: 'verified' });

    expect(await listStages()).toEqual(['readyToReassess']);
  });

  it('is ready to reassess despite an open task that has no event', async ({
    insertRepair,
    listStages,
  }) => {
    await insertRepair({ status: 'verified' });
    await insertRepair({ status: 'allocated', eventId: null });

    expect(await listStages()).toEqual(['readyToReassess']);
  });

  it('is in neither stage once it is rated green', async ({
    insertRepair,
    listStages,
    saveAssessment,
  }) => {
    await insertRepair({ status: 'verified' });

    await saveAssessment({ rating: 'green' });

    expect(await listStages()).toEqual([]);
  });
});
