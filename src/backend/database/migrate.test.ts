import {
  ASSET_CATEGORIES,
  CRITICALITIES,
  DAMAGE_LEVELS,
  EVENT_TYPES,
  HAZARDS,
  RATINGS,
} from '@standfast/domain';
import { sql } from 'kysely';
import { pino } from 'pino';
import { describe, expect, onTestFinished } from 'vitest';
import { createTestDatabase } from '../../../tests/support/database/test-database';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { createJpeg } from '../../../tests/support/images';
import { getGeneration } from '../models/generation.model';
import { createDatabase, createPool } from './database';
import { migrateDatabase } from './migrate';

const CHECK_VIOLATION = '23514';
const FOREIGN_KEY_VIOLATION = '23503';

describe('migrateDatabase', () => {
  it('migrates an empty database once when three processes start together', async () => {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);

    const generations = await Promise.all(
      Array.from({ length: 3 }, async () => {
        const database = createDatabase(
          createPool(url, pino({ enabled: false })),
        );
        onTestFinished(() => database.destroy());
        await migrateDatabase(database);
        return getGeneration(database);
      }),
    );

    expect(new Set(generations).size).toBe(1);
  });
});

describe('the schema', () => {
  it.for([
    ["update users set role = 'owner'", CHECK_VIOLATION],
    ["update users set role = 'tradeStaff'", CHECK_VIOLATION],
    ['update users set email = upper(email)', CHECK_VIOLATION],
    ["update events set status = 'closed'", CHECK_VIOLATION],
    [`update events set area_circle = '{"lat": 0}'`, CHECK_VIOLATION],
    ['update assets set lat = 91', CHECK_VIOLATION],
    ['update assets set rated_at = null', CHECK_VIOLATION],
    ["update assessments set rating = 'blue'", CHECK_VIOLATION],
    ['update assessments set damage_level = 5', CHECK_VIOLATION],
    ["update assessments set hazards = '{crocodile}'", CHECK_VIOLATION],
    ['update photos set width = 0', CHECK_VIOLATION],
    ['update photos set owner_id = gen_random_uuid()', FOREIGN_KEY_VIOLATION],
    ['delete from assets', FOREIGN_KEY_VIOLATION],
    ['delete from events', FOREIGN_KEY_VIOLATION],
  ] as const)(
    'rejects %s',
    async ([statement, code], { database, uploadPhoto }) => {
      await uploadPhoto(await createJpeg()).expect(201);

      await expect(sql.raw(statement).execute(database)).rejects.toMatchObject({
        code,
      });
    },
  );

  it.for([
    ['events', 'type', EVENT_TYPES],
    ['assets', 'category', ASSET_CATEGORIES],
    ['assets', 'criticality', CRITICALITIES],
    ['assessments', 'rating', RATINGS],
    ['assessments', 'damageLevel', DAMAGE_LEVELS],
    ['assessments', 'hazards', [HAZARDS]],
  ] as const)(
    'accepts every value that the contracts allow in %s.%s',
    async ([table, column, values], { database, postAssessment }) => {
      await postAssessment().expect(201);

      for (const value of values) {
        const row = await database
          .updateTable(table)
          .set({ [column]: value })
          .returningAll()
          .executeTakeFirst();

        expect(row).toHaveProperty(column, value);
      }
    },
  );
});
