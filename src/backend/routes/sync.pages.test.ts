import type { ChangePage } from '@standfast/domain';
import { describe, expect } from 'vitest';
import {
  createSignedInClient,
  pullChangePage,
} from '../../../tests/support/api/requests';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import {
  insertAssets,
  insertEvent,
} from '../../../tests/support/records/core-records';
import { updateAsset } from '../models/asset.model';
import { insertNotifications } from '../models/notification.model';

const PAGE_SIZE = 2500;

function createNotification(userId: string) {
  return {
    userId,
    kind: 'redRating',
    title: 'Clinic rated unsafe',
    body: '',
    createdAt: new Date().toISOString(),
  } as const;
}

describe('the pages of GET /sync/changes', () => {
  it('hold up to 2,500 records of all collections together', async ({
    database,
    assessor,
  }) => {
    await insertAssets(database, PAGE_SIZE);
    const event = await insertEvent(database, { createdBy: assessor.user.id });

    const firstPage = await pullChangePage(assessor);
    const lastPage = await pullChangePage(assessor, firstPage.nextCursor);

    expect(Object.values(firstPage.changes).flat()).toHaveLength(PAGE_SIZE);
    expect(lastPage).toMatchObject({
      hasMore: false,
      changes: { events: [event] },
    });
  });

  it('skip no record when rewrites have left gaps in the sequence', async ({
    database,
    assessor,
  }) => {
    const expectedIds = await insertAssets(database, 2 * PAGE_SIZE);
    await database
      .updateTable('assets')
      .set({ name: 'Depot' })
      .where('id', 'in', expectedIds.slice(100, 800))
      .execute();

    const receivedIds: string[] = [];
    let page: ChangePage | undefined;
    do {
      page = await pullChangePage(assessor, page?.nextCursor);
      receivedIds.push(...page.changes.assets.map(({ id }) => id));
    } while (page.hasMore);

    expect(receivedIds.toSorted()).toEqual(expectedIds.toSorted());
  });

  it('count the records that follow them', async ({ database, assessor }) => {
    await insertAssets(database, PAGE_SIZE);

    const firstPage = await pullChangePage(assessor);
    const lastPage = await pullChangePage(assessor, firstPage.nextCursor);

    expect(firstPage).toMatchObject({
      hasMore: true,
      remainingCount: Object.values(lastPage.changes).flat().length,
    });
  });

  it("leave other users' notifications out of the page size", async ({
    database,
    assessor,
    coordinator,
  }) => {
    await insertNotifications(
      database,
      Array(PAGE_SIZE + 1).fill(createNotification(coordinator.user.id)),
    );

    expect(await pullChangePage(assessor)).toMatchObject({
      hasMore: false,
      changes: { notifications: [] },
    });
  });

  it('end at the same cursor from different starts', async ({
    database,
    assessor,
  }) => {
    const { nextCursor: laterStart } = await pullChangePage(assessor);
    await insertAssets(database, 2 * PAGE_SIZE);

    const fullPage = await pullChangePage(assessor);
    const partialPage = await pullChangePage(assessor, laterStart);

    expect(partialPage.nextCursor).toBe(fullPage.nextCursor);
  });
});

describe('a page that has been downloaded before', () => {
  it('omits the old copy of an asset that has since been rated red', async ({
    database,
    assessor,
    asset,
    postAssessment,
  }) => {
    await postAssessment({ rating: 'green' }).expect(201);
    await insertAssets(database, PAGE_SIZE);
    await pullChangePage(assessor);
    await updateAsset(database, asset.id, { latestRating: 'red' });

    const { changes } = await pullChangePage(assessor);

    expect(changes.assets.map(({ id }) => id)).not.toContain(asset.id);
  });

  it("has none of the earlier reader's notifications", async ({
    server,
    database,
    assessor,
  }) => {
    const colleague = await createSignedInClient(server, { role: 'assessor' });
    await insertNotifications(database, [
      createNotification(assessor.user.id),
      createNotification(colleague.user.id),
    ]);
    await insertAssets(database, PAGE_SIZE);
    await pullChangePage(assessor);

    const { changes } = await pullChangePage(colleague);

    expect(changes.notifications).toMatchObject([
      { userId: colleague.user.id },
    ]);
  });

  it('gives a reader in another role a cursor that is valid for them', async ({
    database,
    assessor,
    coordinator,
  }) => {
    await insertAssets(database, PAGE_SIZE);
    await pullChangePage(assessor);

    const { nextCursor } = await pullChangePage(coordinator);

    await coordinator
      .get('/sync/changes')
      .query({ since: nextCursor })
      .expect(200);
  });

  it('is sent uncompressed to a client that does not accept gzip', async ({
    database,
    assessor,
  }) => {
    await insertAssets(database, PAGE_SIZE);
    const expectedPage = await pullChangePage(assessor);

    const response = await assessor
      .get('/sync/changes')
      .set('Accept-Encoding', 'identity');

    expect(response.headers['content-encoding']).toBeUndefined();
    expect(response.body).toEqual(expectedPage);
  });
});
