import { z } from 'zod';

const transientErrorSchema = z.union([
  // A lost connection, a full disk or exhausted file descriptors.
  z.object({
    code: z.enum([
      'ECONNREFUSED',
      'ECONNRESET',
      'EHOSTUNREACH',
      'EPIPE',
      'ETIMEDOUT',
      'EDQUOT',
      'ENOSPC',
      'EMFILE',
    ]),
  }),
  // The SQLSTATE of a lock timeout, a connection failure (08), a deadlock (40),
  // exhausted resources (53) or a shutdown (57).
  z.object({ code: z.string().regex(/^(55P03|(08|40|53|57)\w{3})$/) }),
  // pg gives its own connection errors no code.
  z.object({
    message: z
      .string()
      .regex(
        /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/,
      ),
  }),
]);

/** True when `error` reports unavailable storage, not a defect in the server. */
export function isTransientError(error: unknown): boolean {
  return transientErrorSchema.safeParse(error).success;
}
