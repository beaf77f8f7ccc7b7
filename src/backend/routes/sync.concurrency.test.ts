import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { describe, expect, vi } from 'vitest';
import { pullChangePage } from '../../../tests/support/api/requests';
import {
  openTransaction,
  runUntilBlocked,
} from '../../../tests/support/database/locks';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { insertAsset } from '../../../tests/support/records/core-records';
import * as changeFeedModel from '../models/change-feed.model';

const WRITER_COUNT = 8;
const WRITES_PER_WRITER = 25;

describe('the change feed with concurrent writers', () => {
  it('sends a row that commits after a row with a higher sequence', async ({
    database,
    assessor,
  }) => {
    const slowWriter = await openTransaction(database);
    const lateAsset = await insertAsset(slowWriter);
    const earlyAsset = await insertAsset(database);

    const { result } = await runUntilBlocked(
      database,
      pullChangePage(assessor),
    );
    await slowWriter.commit().execute();
    const firstPage = await result;
    const secondPage = await pullChangePage(assessor, firstPage.nextCursor);

    expect([...firstPage.changes.assets, ...secondPage.changes.assets]).toEqual(
      [lateAsset, earlyAsset],
    );
  });

  it('skips no row while eight writers commit out of order', async ({
    database,
    assessor,
  }) => {
    const writtenIds = new Set<string>();
    const receivedIds = new Set<string>();

    async function writeAssets(commitDelayMs: number) {
      for (let iteration = 0; iteration < WRITES_PER_WRITER; iteration++) {
        const transaction = await database.startTransaction().execute();
        const asset = await insertAsset(transaction, {
          createdBy: assessor.user.id,
        });
        await setTimeout(commitDelayMs);
        await transaction.commit().execute();
        writtenIds.add(asset.id);
      }
    }

    async function pullUntilWritersFinish() {
      let cursor: string | undefined;
      let isLastPull = false;
      while (!isLastPull) {
        isLastPull = writtenIds.size === WRITER_COUNT * WRITES_PER_WRITER;
        const page = await pullChangePage(assessor, cursor);
        page.changes.assets.forEach(asset => receivedIds.add(asset.id));
        cursor = page.nextCursor;
      }
    }

    await Promise.all([
      pullUntilWritersFinish(),
      ...Array.from({ length: WRITER_COUNT }, (_, index) =>
        writeAssets(index * 5),
      ),
    ]);

    expect(receivedIds).toEqual(writtenIds);
  });

  it('accepts an assessment while more pulls wait than the pool has connections', async ({
    database,
    assessor,
    postAssessment,
  }) => {
    const lockHolder = await openTransaction(database);
    await sql`lock table lessons`.execute(lockHolder);
    const { result: pages } = await runUntilBlocked(
      database,
      Promise.all(Array.from({ length: 20 }, () => pullChangePage(assessor))),
    );

    const response = await postAssessment({ rating: 'red' });
    await lockHolder.commit().execute();
    await pages;

    expect(response.status).toBe(201);
  });

  it("sends an assessment's asset although it is written again during the pull", async ({
    assessor,
    assessment,
    postAssessment,
  }) => {
    const { getMaxCommittedSequence } = changeFeedModel;
    vi.spyOn(changeFeedModel, 'getMaxCommittedSequence').mockImplementationOnce(
      async database => {
        const maxSequence = await getMaxCommittedSequence(database);
        await postAssessment({ rating: 'red' });
        return maxSequence;
      },
    );

    const { changes } = await pullChangePage(assessor);

    expect(changes.assessments).toMatchObject([assessment, { rating: 'red' }]);
    expect(changes.assets).toMatchObject([{ latestRating: 'red' }]);
  });
});
