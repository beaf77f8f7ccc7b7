import { randomUUID } from 'node:crypto';
import { updateGeneration } from '../models/generation.model';
import { runDatabaseCommand } from './database-command';

await runDatabaseCommand(async database => {
  const generation = randomUUID();
  await updateGeneration(database, generation);
  console.log(
    `Database generation is now ${generation}. Phones download all records at their next sync.`,
  );
});
