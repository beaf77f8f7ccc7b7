import {
  inviteAcceptanceInputSchema,
  loginInputSchema,
  passwordChangeInputSchema,
  refreshTokenInputSchema,
} from '@standfast/domain';
import { Router, type Request } from 'express';
import type { Dependencies } from '../dependencies';
import {
  getSession,
  requireAuthentication,
} from '../middleware/authentication.middleware';
import { acceptInvite } from '../services/invite.service';
import { changePassword } from '../services/password.service';
import {
  refreshCredentials,
  revokeSignIn,
  signInWithPassword,
} from '../services/sign-in.service';

/** `request.ip` is undefined once the client has disconnected. */
function getClientAddress(request: Request): string {
  return request.ip ?? 'disconnected';
}

export function createAuthRouter(dependencies: Dependencies): Router {
  const router = Router();
  const authenticate = requireAuthentication(dependencies);

  router.post('/login', async (request, response) => {
    const input = loginInputSchema.parse(request.body);
    response.json(
      await signInWithPassword(dependencies, getClientAddress(request), input),
    );
  });

  router.post('/invite/accept', async (request, response) => {
    const input = inviteAcceptanceInputSchema.parse(request.body);
    response.json(
      await acceptInvite(dependencies, getClientAddress(request), input),
    );
  });

  router.post('/refresh', async (request, response) => {
    const { refreshToken } = refreshTokenInputSchema.parse(request.body);
    response.json(await refreshCredentials(dependencies, refreshToken));
  });

  router.post('/logout', async (request, response) => {
    const { refreshToken } = refreshTokenInputSchema.parse(request.body);
    await revokeSignIn(dependencies, refreshToken);
    response.status(204).end();
  });

  router.post('/password', authenticate, async (request, response) => {
    const input = passwordChangeInputSchema.parse(request.body);
    response.json(
      await changePassword(dependencies, getSession(response), input),
    );
  });

  return router;
}
