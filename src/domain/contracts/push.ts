import { z } from 'zod';

export const PUSH_SOCKET_PATH = '/push';

/** The WebSocket close code for a missing, invalid, expired or revoked access token. */
export const PUSH_UNAUTHENTICATED_CLOSE_CODE = 4401;

/** The client's only message. A token in the URL would be written to proxies' logs. */
export const pushAuthenticationSchema = z.object({ accessToken: z.string() });

/** `ready` confirms authentication. `notification` tells the phone to sync. */
export const pushMessageSchema = z.object({
  type: z.enum(['ready', 'notification']),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
