import { z } from 'zod';
import { ASSESSMENT_TYPES } from './assessment';
import { ASSET_CATEGORIES, CRITICALITIES } from './asset';
import { DISPLAY_RATINGS, RATINGS } from './safety';
import { TASK_PRIORITIES, TASK_STATUSES } from './task';

export const EXPORT_KINDS = [
  'assets',
  'assessments',
  'tasks',
  'lessons',
] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

/** A query parameter with comma-separated values. When omitted, it selects all of `values`. */
function createFilterSchema<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value[]> {
  return z
    .string()
    .transform((text): unknown => text.split(','))
    .pipe(z.array(z.literal(values)))
    .default([...values]);
}

export const assetExportFilterSchema = z.object({
  category: createFilterSchema(ASSET_CATEGORIES),
  criticality: createFilterSchema(CRITICALITIES),
  rating: createFilterSchema(DISPLAY_RATINGS),
});
export type AssetExportFilter = z.infer<typeof assetExportFilterSchema>;

export const assessmentExportFilterSchema = z.object({
  type: createFilterSchema(ASSESSMENT_TYPES),
  rating: createFilterSchema(RATINGS),
});
export type AssessmentExportFilter = z.infer<
  typeof assessmentExportFilterSchema
>;

export const taskExportFilterSchema = z.object({
  status: createFilterSchema(TASK_STATUSES),
  priority: createFilterSchema(TASK_PRIORITIES),
});
export type TaskExportFilter = z.infer<typeof taskExportFilterSchema>;
