import { z } from 'zod';
import { assessmentSchema } from './assessment';
import { assessmentAssignmentSchema } from './assessment-assignment';
import { assetSchema } from './asset';
import { contractorSchema } from './contractor';
import { eventSchema } from './event';
import { territorySchema } from './geography';
import { lessonSchema } from './lesson';
import { maintenanceScheduleSchema } from './maintenance-schedule';
import { notificationSchema } from './notification';
import { photoSchema } from './photo';
import { taskSchema } from './task';
import { taskUpdateSchema } from './task-update';
import { userSchema } from './user';

export const changesSchema = z.object({
  users: z.array(userSchema),
  contractors: z.array(contractorSchema),
  events: z.array(eventSchema),
  assets: z.array(assetSchema),
  assessmentAssignments: z.array(assessmentAssignmentSchema),
  assessments: z.array(assessmentSchema),
  tasks: z.array(taskSchema),
  taskUpdates: z.array(taskUpdateSchema),
  photos: z.array(photoSchema),
  maintenanceSchedules: z.array(maintenanceScheduleSchema),
  lessons: z.array(lessonSchema),
  notifications: z.array(notificationSchema),
});
export type Changes = z.infer<typeof changesSchema>;

export const COLLECTION_NAMES = changesSchema.keyof().options;
export type CollectionName = keyof Changes;

export const changeQuerySchema = z.object({
  since: z.string().max(512).optional(),
});

export const changePageSchema = z.object({
  changes: changesSchema,
  /** True when `changes` is the reader's whole visible set and replaces the replica. */
  isSnapshot: z.boolean(),
  territory: territorySchema,
  nextCursor: z.string(),
  hasMore: z.boolean(),
  /** The number of records after this page, for a progress indicator. */
  remainingCount: z.number(),
});
export type ChangePage = z.infer<typeof changePageSchema>;
