import type { BulkAllocationResult } from '@standfast/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import {
  allocateTasks,
  type BulkAllocationRequest,
} from '../services/tasks/bulk-allocation';
import {
  queueAssignment,
  queueTransition,
  type AssigneeRequest,
  type TransitionRequest,
} from '../services/tasks/queue-task-writes';
import { dismissTaskConflict } from '../services/tasks/task-conflicts';
import { useAction } from './actions';

/** The next step's button replaces the one that was tapped, so a double tap must not reach it. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export function useQueueTransition(): UseMutationResult<
  void,
  Error,
  TransitionRequest
> {
  return useAction(async (session, request: TransitionRequest) => {
    await queueTransition(session, request);
    await new Promise<void>(resolve =>
      setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS),
    );
  });
}

export function useQueueAssignment(): UseMutationResult<
  void,
  Error,
  AssigneeRequest
> {
  return useAction(queueAssignment);
}

export function useAllocateTasks(): UseMutationResult<
  BulkAllocationResult,
  Error,
  BulkAllocationRequest
> {
  return useAction(allocateTasks);
}

export function useDismissTaskConflict(): UseMutationResult<
  void,
  Error,
  string
> {
  return useAction(dismissTaskConflict);
}
