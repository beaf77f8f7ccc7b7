import { z } from 'zod';
import { idSchema, syncedRecordSchema } from './fields';

export const MAX_ASSIGNED_ASSET_COUNT = 2000;

export const assignmentInputSchema = z.object({
  /** Identifies the request, so that a repeat has no second effect. */
  id: idSchema,
  eventId: idSchema,
  /** Null withdraws the assignments. */
  assessorId: idSchema.nullable(),
  assetIds: z.array(idSchema).min(1).max(MAX_ASSIGNED_ASSET_COUNT),
});
export type AssignmentInput = z.infer<typeof assignmentInputSchema>;

/** An asset has at most one in each event; reassigning the asset updates it. */
export const assessmentAssignmentSchema = syncedRecordSchema.extend({
  eventId: z.string(),
  assetId: z.string(),
  /** Null when the assignment was withdrawn. */
  assessorId: z.string().nullable(),
  assignedBy: z.string(),
  assignedAt: z.string(),
});
export type AssessmentAssignment = z.infer<typeof assessmentAssignmentSchema>;

export const assignmentResultSchema = z.object({
  assessmentAssignments: z.array(assessmentAssignmentSchema),
});
export type AssignmentResult = z.infer<typeof assignmentResultSchema>;
