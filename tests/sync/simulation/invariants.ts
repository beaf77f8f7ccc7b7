import path from 'node:path';
import {
  changesSchema,
  COLLECTION_NAMES,
  computeSafetyStatus,
  type Changes,
  type User,
} from '@standfast/domain';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { planChangePage } from '../../../src/backend/services/change-feed.service';
import { updateDerivedColumns } from '../../../src/mobile/database/derived-columns';
import { listQueueItems } from '../../../src/mobile/database/queue';
import { listRecords } from '../../../src/mobile/database/replica';
import type { QueueEntry } from '../../../src/mobile/services/sync/queue-entries';
import type { TestPhone } from '../../support/phone/test-phone';
import { listPhotoFiles } from '../../support/server-data';
import { getUser, type SavedWrite, type Simulation } from './simulation';
import { getPhotoContent } from './work-steps';

/** The rejections that the simulated users can cause. Any other is a defect. */
const EXPECTED_ERROR_CODES = ['event_closed'];

/** The simulation's data fits in one page. */
export async function downloadRecords(
  { server }: Simulation,
  user: User,
): Promise<Changes> {
  const plan = await planChangePage(server.dependencies, user, undefined);
  const page = await plan.readPage();
  return changesSchema.parse(page.changes);
}

function sortById<Item extends { id: string }>(records: Item[]): Item[] {
  return records.toSorted((first, second) => first.id.localeCompare(second.id));
}

function listAuthoredRecords({ assessments, taskUpdates, photos }: Changes) {
  return [
    ...assessments.map(record => ({ ...record, authorId: record.assessorId })),
    ...taskUpdates.filter(update => update.authorId !== null),
    ...photos,
  ];
}

/** An assignment has no content to keep, so one that loses a conflict leaves only a notice. */
function hasConflictNotice(
  { conflictNotices }: Simulation,
  { kind, author, expectedFields }: SavedWrite,
): boolean {
  return (
    kind === 'assignment' &&
    conflictNotices.has(`${author.id} ${expectedFields.taskId}`)
  );
}

export function expectVisibleFailures(entries: QueueEntry[]): void {
  const unexplainedEntries = entries.filter(
    ({ status, errorCode, isBlocked }) =>
      status === 'failed'
        ? !EXPECTED_ERROR_CODES.includes(errorCode ?? '')
        : !isBlocked,
  );
  expect(unexplainedEntries, 'unsent items without an expected reason').toEqual(
    [],
  );
}

export function expectWritesStoredOnce(
  simulation: Simulation,
  serverRecords: Changes,
  unsentEntries: QueueEntry[],
): void {
  const records = listAuthoredRecords(serverRecords);
  const expectedRecords = simulation.savedWrites
    .filter(
      write =>
        records.some(record => record.id === write.id) ||
        !(
          unsentEntries.some(entry => entry.id === write.id) ||
          hasConflictNotice(simulation, write)
        ),
    )
    .map(({ id, author, expectedFields }) => ({
      id,
      authorId: author.id,
      ...expectedFields,
    }));
  expect(sortById(records), 'records on the server').toMatchObject(
    sortById(expectedRecords),
  );
}

export async function expectOneFilePerPhoto({
  server,
}: Simulation): Promise<void> {
  const { database, photoStore } = server.dependencies;
  const photos = await database
    .selectFrom('photos')
    .select(['id', 'storageKey'])
    .execute();
  for (const { id, storageKey } of photos) {
    const content = await photoStore.readPhoto(storageKey, 'full');
    expect(content.equals(getPhotoContent(id)), `content of photo ${id}`).toBe(
      true,
    );
  }
  await expect
    .poll(async () =>
      (await listPhotoFiles(server)).filter(
        name => !name.startsWith('thumbnails'),
      ),
    )
    .toEqual(
      photos.map(photo => path.join('originals', photo.storageKey)).sort(),
    );
}

/** `serverRecords` is the download of the only coordinator. */
export function expectSideEffectsOnce(serverRecords: Changes): void {
  const { assets, assessments, notifications, tasks, taskUpdates } =
    serverRecords;
  let criticalRedCount = 0;
  for (const asset of assets) {
    const evidence = assessments.filter(({ assetId }) => assetId === asset.id);
    expect(asset, 'safety status').toMatchObject(computeSafetyStatus(evidence));
    if (asset.criticality === 'critical') {
      criticalRedCount += evidence.filter(
        ({ rating }) => rating === 'red',
      ).length;
    }
  }
  expect(
    notifications.filter(({ kind }) => kind === 'redRating'),
    'red rating notifications',
  ).toHaveLength(criticalRedCount);

  for (const task of tasks) {
    const changes = taskUpdates.filter(
      ({ taskId, kind }) => taskId === task.id && kind === 'statusChange',
    );
    const nextStatuses = [
      ...changes.map(change => change.fromStatus),
      task.status,
    ].slice(1);
    expect(
      changes.map(change => change.toStatus),
      'status history',
    ).toEqual(nextStatuses);
  }
}

export async function expectReplicaEqualsDownload(
  simulation: Simulation,
  phone: TestPhone,
): Promise<void> {
  const { database } = phone.session;
  const user = getUser(simulation, phone);
  const expectedRecords = await downloadRecords(simulation, user);
  for (const name of COLLECTION_NAMES) {
    expect(
      sortById(await listRecords(database, name)),
      `${name} in the replica of role ${user.role}`,
    ).toEqual(sortById<{ id: string }>(expectedRecords[name]));
  }
  expect(
    await listQueueItems(database, { statuses: ['confirmed'] }),
    'items still overlaid on the replica',
  ).toEqual([]);
}

/** `updateDerivedColumns` writes only the rows whose values are outdated. */
export async function expectCurrentDerivedColumns({
  session,
}: TestPhone): Promise<void> {
  await session.database.transaction().execute(async transaction => {
    const countChanges = () => sql`select total_changes()`.execute(transaction);
    const assets = await listRecords(transaction, 'assets');
    const expectedChanges = await countChanges();
    await updateDerivedColumns(
      transaction,
      assets.map(({ id }) => id),
    );
    expect(await countChanges(), 'outdated derived columns').toEqual(
      expectedChanges,
    );
  });
}
