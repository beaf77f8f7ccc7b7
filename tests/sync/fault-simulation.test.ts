import assert from 'node:assert/strict';
import { expect } from 'vitest';
import type { QueueEntry } from '../../src/mobile/services/sync/queue-entries';
import { installCommitLock } from '../support/database/locks';
import { it } from '../support/fixtures/sync-fixtures';
import type { TestPhone } from '../support/phone/test-phone';
import { recordConflictNotices, replaceUser } from './simulation/fault-steps';
import {
  downloadRecords,
  expectCurrentDerivedColumns,
  expectOneFilePerPhoto,
  expectReplicaEqualsDownload,
  expectSideEffectsOnce,
  expectVisibleFailures,
  expectWritesStoredOnce,
} from './simulation/invariants';
import { runSteps } from './simulation/run-steps';
import {
  createSimulation,
  getUser,
  type Simulation,
} from './simulation/simulation';

// A seed fixes the steps and the faults. The order of concurrent requests can still vary.

/** Parses one seed, such as `42`, or an inclusive range, such as `1-500`. */
function parseSeeds(text: string): number[] {
  const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(text) ?? [];
  const length = Number(last) - Number(first) + 1;
  assert(
    length > 0,
    `SIMULATION_SEEDS must be N or FIRST-LAST, received ${text}`,
  );
  return Array.from({ length }, (_, index) => Number(first) + index);
}

/** Syncs as each user who saved work on `phone`, and returns what stays unsent. */
async function sendRemainingWork(
  simulation: Simulation,
  phone: TestPhone,
): Promise<QueueEntry[]> {
  const authors = simulation.savedWrites
    .filter(write => write.phone === phone)
    .map(write => write.author);
  const unsentEntries: QueueEntry[] = [];
  for (const author of new Set([getUser(simulation, phone), ...authors])) {
    if (author.id !== phone.session.userId) {
      await replaceUser(simulation, phone, author);
    } else if ((await phone.listQueue()).length > 0) {
      await phone.session.syncEngine.forceSync();
    }
    await phone.network.waitUntilIdle();
    await recordConflictNotices(simulation, phone);
    unsentEntries.push(...(await phone.listQueue()));
  }
  return unsentEntries;
}

it.beforeAll(({ fileServer }) =>
  installCommitLock(fileServer.dependencies.database),
);

it.for(parseSeeds(process.env.SIMULATION_SEEDS ?? '1-12'))(
  'loses and duplicates nothing under the faults of seed %i',
  async (seed, { server, openPhone, logLines, onTestFailed }) => {
    const stepLog: string[] = [];
    onTestFailed(() => console.error(stepLog.join('\n')));
    logLines.length = 0;
    const simulation = await createSimulation(seed, server, openPhone);
    const { phones, coordinator } = simulation;

    await runSteps(simulation, stepLog);
    const unsentEntries = (
      await Promise.all(
        phones.map(phone => sendRemainingWork(simulation, phone)),
      )
    ).flat();
    await Promise.all(phones.map(phone => phone.syncFully()));

    const serverRecords = await downloadRecords(simulation, coordinator);
    expectVisibleFailures(unsentEntries);
    expectWritesStoredOnce(simulation, serverRecords, unsentEntries);
    expectSideEffectsOnce(serverRecords);
    await expectOneFilePerPhoto(simulation);
    for (const phone of phones) {
      await expectReplicaEqualsDownload(simulation, phone);
      await expectCurrentDerivedColumns(phone);
    }
    expect(logLines.filter(line => line.includes('"statusCode":500'))).toEqual(
      [],
    );
  },
);
