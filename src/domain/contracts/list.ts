import { z } from 'zod';
import { idSchema, omitEmptyString } from './fields';

export const idParamsSchema = z.object({ id: idSchema });

export const listQuerySchema = z.object({
  cursor: z.preprocess(omitEmptyString, idSchema.optional()).optional(),
});

export interface ListPage<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}
