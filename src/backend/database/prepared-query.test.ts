import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { ASSESSMENT_COLUMNS, findAssessment } from '../models/assessment.model';
import { prepareQuery, selectRecord } from './prepared-query';
import { runInSnapshot } from './transaction';

const listByNote = prepareQuery(
  'listByNote',
  sql`select ${selectRecord(ASSESSMENT_COLUMNS)} from assessments where note = $1`,
);

describe('prepareQuery', () => {
  it('returns the same record as an ordinary query', async ({
    database,
    postAssessment,
  }) => {
    const note = `O'Brien's "shed" \\ 🌀`;
    const { body } = await postAssessment({ note }).expect(201);

    expect(await listByNote(database, note)).toEqual([
      await findAssessment(database, body.id),
    ]);
  });

  it('returns UTC timestamps on a connection in another time zone', async ({
    database,
    assessment,
  }) => {
    const records = await runInSnapshot(database, async snapshot => {
      await sql`set local time zone 'Australia/Darwin'`.execute(snapshot);
      return listByNote(snapshot, assessment.note);
    });

    expect(records).toMatchObject([{ capturedAt: assessment.capturedAt }]);
  });

  it('keeps its statement on the connection', async ({ database }) => {
    const { rows } = await runInSnapshot(database, async snapshot => {
      await listByNote(snapshot, '');
      return sql`select name from pg_prepared_statements`.execute(snapshot);
    });

    expect(rows).toContainEqual({ name: 'listByNote' });
  });
});

describe('selectRecord', () => {
  it('relies on a schema in which exactly the timestamp columns end in _at', async ({
    database,
  }) => {
    const { rows: misnamedColumns } = await sql`
      select table_name, column_name from information_schema.columns
      where table_schema = 'public' and (udt_name = 'timestamptz') <> (column_name ~ '_at$')
    `.execute(database);

    expect(misnamedColumns).toEqual([]);
  });
});
