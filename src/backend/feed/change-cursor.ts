import type { User } from '@standfast/domain';
import { z } from 'zod';
import { ApiError } from '../api-error';

const cursorSchema = z.object({
  generation: z.string(),
  /** The reader's role and firm, which determine the records that they receive. */
  scope: z.string(),
  /** For deltas: the reader has every change up to this value. */
  sequence: z.int().nonnegative(),
  /** For snapshots: the digest of the one that the reader has. */
  fingerprint: z.string().optional(),
});
export type ChangeCursor = z.infer<typeof cursorSchema>;

export function encodeCursor(cursor: ChangeCursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

function decodeCursor(since: string): ChangeCursor {
  try {
    return cursorSchema.parse(
      JSON.parse(Buffer.from(since, 'base64url').toString()),
    );
  } catch {
    throw ApiError.fromFields('invalid_input', {
      since: 'must be a nextCursor value from this route',
    });
  }
}

/** Returns the cursor that `since` encodes, or the start of the feed when it is absent. */
export function resolveCursor(
  since: string | undefined,
  actor: User,
  generation: string,
): ChangeCursor {
  const scope = `${actor.role}:${actor.contractorId ?? ''}`;
  if (!since) {
    return { generation, scope, sequence: 0 };
  }

  const cursor = decodeCursor(since);
  if (cursor.generation !== generation) {
    throw ApiError.fromFields('cursor_generation_changed', {
      since: 'belongs to another database generation',
    });
  }
  if (cursor.scope !== scope) {
    throw ApiError.fromFields('cursor_scope_changed', {
      since: 'belongs to another role or firm',
    });
  }
  return cursor;
}
