import type { Database } from '../database/database';

/** The generation identifies one history of the database; a restore starts another. */
export async function getGeneration(database: Database): Promise<string> {
  const { generation } = await database
    .selectFrom('databaseGeneration')
    .select('generation')
    .executeTakeFirstOrThrow();
  return generation;
}

export async function updateGeneration(
  database: Database,
  generation: string,
): Promise<void> {
  await database
    .updateTable('databaseGeneration')
    .set({ generation })
    .execute();
}
