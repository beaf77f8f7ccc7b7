import { z } from 'zod';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  syncedRecordSchema,
  withNullishDefault,
} from './fields';

const MAX_ATTACHED_PHOTO_COUNT = 30;

/** The due date that the app proposes for a new task, in days from today. */
export const DEFAULT_TASK_DURATION_DAYS = 7;

/** In descending order of urgency. */
export const TASK_PRIORITIES = ['urgent', 'high', 'normal', 'low'] as const;
export type TaskPriority = (typeof TASK_PRIORITIES)[number];

export const TASK_STATUSES = [
  'draft',
  'allocated',
  'accepted',
  'inProgress',
  'completed',
  'verified',
  'declined',
  'cancelled',
] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const taskFieldsSchema = z.object({
  title: createRequiredTextSchema(MAX_NAME_LENGTH),
  description: createTextSchema(MAX_NOTE_LENGTH),
  priority: z.enum(TASK_PRIORITIES),
  dueDate: calendarDateSchema,
  /** Photos from the asset's assessments that the firm may see. */
  attachedPhotoIds: z.array(idSchema).max(MAX_ATTACHED_PHOTO_COUNT),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

export const taskInputSchema = taskFieldsSchema.extend({
  id: idSchema,
  assetId: idSchema,
  eventId: idSchema.nullable().default(null),
  sourceAssessmentId: idSchema.nullable().default(null),
  /** An index into the source assessment's `recommendedActions`. */
  sourceActionIndex: z.int32().nonnegative().nullable().default(null),
  description: createOptionalTextSchema(MAX_NOTE_LENGTH),
  attachedPhotoIds: withNullishDefault(
    taskFieldsSchema.shape.attachedPhotoIds,
    [],
  ),
});
export type TaskInput = z.infer<typeof taskInputSchema>;

export const taskPatchSchema = taskFieldsSchema.partial();
export type TaskPatch = z.infer<typeof taskPatchSchema>;

export const taskSchema = syncedRecordSchema.extend({
  /** A short identifier for use over a radio, such as T-0318. */
  code: z.string(),
  assetId: z.string(),
  eventId: z.string().nullable(),
  scheduleId: z.string().nullable(),
  sourceAssessmentId: z.string().nullable(),
  sourceActionIndex: z.number().nullable(),
  title: z.string(),
  description: z.string(),
  priority: z.enum(TASK_PRIORITIES),
  dueDate: z.string(),
  attachedPhotoIds: z.array(z.string()),
  status: z.enum(TASK_STATUSES),
  /** The time of the last transition, or of creation. */
  statusChangedAt: z.string(),
  /** Starts at 0, and increases on every allocation, recall and reopening. */
  revision: z.number(),
  contractorId: z.string().nullable(),
  assigneeId: z.string().nullable(),
  declineReason: z.string().nullable(),
  /** Null for a task that the server created. */
  createdBy: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Task = z.infer<typeof taskSchema>;
