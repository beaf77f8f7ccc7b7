import {
  assignmentResultSchema,
  type AssignmentInput,
} from '@standfast/domain';
import { upsertRecords } from '../../database/replica';
import type { SessionResources } from '../session/session-resources';

export async function assignAssets(
  session: SessionResources,
  data: AssignmentInput,
): Promise<void> {
  const { assessmentAssignments } = await session.apiClient.requestJson(
    { method: 'POST', url: '/assessment-assignments', data },
    assignmentResultSchema,
  );
  await upsertRecords(
    session.database,
    'assessmentAssignments',
    assessmentAssignments,
  );
  session.notifyDataChange();
}
