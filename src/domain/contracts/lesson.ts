import { z } from 'zod';
import {
  createRequiredTextSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  syncedRecordSchema,
} from './fields';
import { listQuerySchema } from './list';

const MAX_CATEGORY_LENGTH = 40;

export const lessonFieldsSchema = z.object({
  category: createRequiredTextSchema(MAX_CATEGORY_LENGTH),
  text: createRequiredTextSchema(MAX_NOTE_LENGTH),
});
export type LessonFields = z.infer<typeof lessonFieldsSchema>;

export const lessonInputSchema = lessonFieldsSchema.extend({
  id: idSchema,
  eventId: idSchema,
});
export type LessonInput = z.infer<typeof lessonInputSchema>;

export const lessonPatchSchema = lessonFieldsSchema.partial();
export type LessonPatch = z.infer<typeof lessonPatchSchema>;

export const lessonListQuerySchema = listQuerySchema.extend({
  eventId: idSchema.optional(),
});
export type LessonListQuery = z.infer<typeof lessonListQuerySchema>;

export const lessonSchema = syncedRecordSchema.extend({
  eventId: z.string(),
  authorId: z.string(),
  category: z.string(),
  text: z.string(),
  createdAt: z.string(),
});
export type Lesson = z.infer<typeof lessonSchema>;
