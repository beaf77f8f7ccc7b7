import type { TaskReference } from './queue-item';
import type { LocalDatabase } from './tables';

export async function insertTaskConflict(
  database: LocalDatabase,
  task: TaskReference,
): Promise<void> {
  await database
    .replaceInto('task_conflicts')
    .values({ task_id: task.id, task: JSON.stringify(task) })
    .execute();
}

export async function listTaskConflicts(
  database: LocalDatabase,
): Promise<TaskReference[]> {
  const rows = await database
    .selectFrom('task_conflicts')
    .select('task')
    .execute();
  return rows.map(row => JSON.parse(row.task) as TaskReference);
}

export async function deleteTaskConflict(
  database: LocalDatabase,
  taskId: string,
): Promise<void> {
  await database
    .deleteFrom('task_conflicts')
    .where('task_id', '=', taskId)
    .execute();
}
