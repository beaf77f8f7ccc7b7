import {
  hasPermission,
  type AssignmentInput,
  type User,
} from '@standfast/domain';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { v4 as createUuid, v5 as createNameBasedUuid } from 'uuid';
import {
  listAssessorProgress,
  listOpenAssignments,
  type AssessorProgress,
  type OpenAssignment,
} from '../database/assessment-assignments';
import { assignAssets } from '../services/assignments/assign-assets';
import { useAction } from './actions';
import { useLocalQuery } from './local-queries';
import { useUsers } from './people';

export function useOpenAssignments(assetId: string): OpenAssignment[] {
  const { data = [] } = useLocalQuery(
    ['openAssignments', assetId],
    ({ database }) => listOpenAssignments(database, assetId),
  );
  return data;
}

export function useAssessorProgress(
  eventId: string,
): UseQueryResult<AssessorProgress[]> {
  return useLocalQuery(['assessorProgress', eventId], ({ database }) =>
    listAssessorProgress(database, eventId),
  );
}

/** The users that an asset can be assigned to: assessors, then coordinators. */
export function useAssessors(): User[] {
  const { data: users = [] } = useUsers();
  const candidates = users.filter(
    user => user.active && hasPermission(user.role, 'createAssessments'),
  );
  return [
    ...candidates.filter(user => user.role === 'assessor'),
    ...candidates.filter(user => user.role !== 'assessor'),
  ];
}

interface AssignmentRequest extends Pick<
  AssignmentInput,
  'eventId' | 'assetIds'
> {
  /** Null withdraws the assignments. */
  assessor: User | null;
}

export function useAssignAssets(): UseMutationResult<
  void,
  Error,
  AssignmentRequest
> {
  const { t } = useTranslation();
  // Until a request succeeds, trying it again uses the same id, and so notifies once.
  const [idNamespace, setIdNamespace] = useState(() => createUuid());
  return useAction(
    async (session, { eventId, assetIds, assessor }: AssignmentRequest) => {
      const fields = { eventId, assetIds, assessorId: assessor?.id ?? null };
      const id = createNameBasedUuid(JSON.stringify(fields), idNamespace);
      await assignAssets(session, { ...fields, id });
      setIdNamespace(createUuid());
      Toast.show({
        type: 'success',
        text1: t(assessor ? 'assignments.assigned' : 'assignments.withdrawn', {
          count: assetIds.length,
          name: assessor?.displayName,
        }),
      });
    },
  );
}
