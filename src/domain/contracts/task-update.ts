import { z } from 'zod';
import {
  createOptionalTextSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  syncedRecordSchema,
  timestampSchema,
} from './fields';
import { photoSchema } from './photo';
import { TASK_STATUSES, taskSchema } from './task';

export const MAX_BULK_ALLOCATION_COUNT = 200;

const statusSchema = z.enum(TASK_STATUSES);

/** The fields of every write that creates a `TaskUpdate`. */
const taskWriteSchema = z.object({
  /** The id of the `TaskUpdate`. */
  id: idSchema,
  createdAt: timestampSchema,
  /** The task's revision on the phone at the time of the action. Null means the current one. */
  revision: z.int32().nonnegative().nullable().default(null),
});

export const transitionInputSchema = taskWriteSchema.extend({
  fromStatus: statusSchema,
  toStatus: statusSchema,
  /** The firm that an allocation is for. */
  contractorId: idSchema.nullable().default(null),
  /** The reason or comment. */
  text: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
export type TransitionInput = z.infer<typeof transitionInputSchema>;

export const assigneeInputSchema = taskWriteSchema.extend({
  assigneeId: idSchema.nullable(),
});
export type AssigneeInput = z.infer<typeof assigneeInputSchema>;

export const taskUpdateInputSchema = taskWriteSchema
  .extend({
    taskId: idSchema,
    kind: z.enum(['comment', 'progress']),
    text: createOptionalTextSchema(MAX_NOTE_LENGTH),
    /** On a comment, these two record a transition that lost a conflict. */
    fromStatus: statusSchema.nullable().default(null),
    toStatus: statusSchema.nullable().default(null),
  })
  .refine(({ text, toStatus }) => text !== '' || toStatus !== null, {
    path: ['text'],
    error: 'must not be empty',
  });
export type TaskUpdateInput = z.infer<typeof taskUpdateInputSchema>;

export const bulkAllocationInputSchema = z.object({
  contractorId: idSchema,
  createdAt: timestampSchema,
  transitions: z
    .array(
      transitionInputSchema
        .pick({ id: true, fromStatus: true, revision: true })
        .extend({ taskId: idSchema }),
    )
    .min(1)
    .max(MAX_BULK_ALLOCATION_COUNT),
});
export type BulkAllocationInput = z.infer<typeof bulkAllocationInputSchema>;

export const bulkAllocationResultSchema = z.object({
  allocatedTasks: z.array(taskSchema),
  /** The server's version of each task whose status or revision had changed. */
  conflictingTasks: z.array(taskSchema),
});
export type BulkAllocationResult = z.infer<typeof bulkAllocationResultSchema>;

/** All that a repeated write returns to a user who can no longer see the task. */
export const taskReceiptSchema = taskSchema.pick({ id: true });
export type TaskReceipt = z.infer<typeof taskReceiptSchema>;

export const taskUpdateSchema = syncedRecordSchema.extend({
  taskId: z.string(),
  /** Null for an update that the server wrote. */
  authorId: z.string().nullable(),
  kind: z.enum(['comment', 'statusChange', 'progress', 'assignment']),
  fromStatus: statusSchema.nullable(),
  toStatus: statusSchema.nullable(),
  text: z.string(),
  /** The firm that the update concerns. No other firm receives it. */
  contractorId: z.string().nullable(),
  /** For an assignment: the new assignee, or null when the task was unassigned. */
  assigneeId: z.string().nullable(),
  createdAt: z.string(),
  isTimeUncertain: z.boolean(),
});
export type TaskUpdate = z.infer<typeof taskUpdateSchema>;

export const taskHistorySchema = z.object({
  taskUpdates: z.array(taskUpdateSchema),
  /** The task's own photos and those attached to it. */
  photos: z.array(photoSchema),
});
export type TaskHistory = z.infer<typeof taskHistorySchema>;
