import { z } from 'zod';
import { DISPLAY_RATINGS } from './safety';
import { TASK_STATUSES } from './task';

const dailyCountSchema = z.object({ date: z.string(), count: z.number() });
export type DailyCount = z.infer<typeof dailyCountSchema>;

const contractorPerformanceSchema = z.object({
  contractorId: z.string(),
  name: z.string(),
  /** The tasks that the firm holds or has finished. Excludes cancelled tasks. */
  taskCount: z.number(),
  completedCount: z.number(),
  /** Measured from the first allocation to this firm, so it excludes an earlier firm's time. */
  medianCompletionDays: z.number().nullable(),
  declineCount: z.number(),
  reopenCount: z.number(),
});
export type ContractorPerformance = z.infer<typeof contractorPerformanceSchema>;

const assetAnalysisSchema = z.object({
  assessmentsPerDay: z.array(dailyCountSchema),
  ratingDistribution: z.record(z.enum(DISPLAY_RATINGS), z.number()),
  /** The assets that were yellow or red at the end of each day. */
  outOfServicePerDay: z.array(dailyCountSchema),
  returnedAssetCount: z.number(),
  medianReturnToServiceDays: z.number().nullable(),
});
export type AssetAnalysis = z.infer<typeof assetAnalysisSchema>;

const repairEstimateSchema = z.object({
  /** The sum of each asset's latest estimate, in Australian dollars. */
  estimatedRepairCost: z.number(),
  estimatedAssetCount: z.number(),
});
export type RepairEstimate = z.infer<typeof repairEstimateSchema>;

const taskAnalysisSchema = z.object({
  tasksByStatus: z.record(z.enum(TASK_STATUSES), z.number()),
  medianCompletionDays: z.number().nullable(),
  /** In descending order of `count`. A firm with no overdue task has no entry. */
  overdueByContractor: z.array(
    z.object({ contractorId: z.string(), name: z.string(), count: z.number() }),
  ),
  /** The overdue tasks that have no firm. */
  unallocatedOverdueCount: z.number(),
  /** In name order. */
  contractorPerformance: z.array(contractorPerformanceSchema),
});
export type TaskAnalysis = z.infer<typeof taskAnalysisSchema>;

export const eventAnalysisSchema = z.object({
  eventId: z.string(),
  generatedAt: z.string(),
  ...assetAnalysisSchema.shape,
  ...repairEstimateSchema.shape,
  ...taskAnalysisSchema.shape,
});
export type EventAnalysis = z.infer<typeof eventAnalysisSchema>;
