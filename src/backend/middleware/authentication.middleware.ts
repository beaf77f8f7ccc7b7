import type { Permission, User } from '@standfast/domain';
import type { RequestHandler, Response } from 'express';
import { ApiError } from '../api-error';
import type { Dependencies } from '../dependencies';
import { assertPermission } from '../security/authorization';
import {
  getSessionByAccessToken,
  type Session,
} from '../services/sign-in.service';

declare module 'express-serve-static-core' {
  interface Locals {
    session?: Session;
  }
}

export function requireAuthentication(
  dependencies: Dependencies,
): RequestHandler {
  return async (request, response, next) => {
    const header = request.get('Authorization') ?? '';
    const accessToken = /^Bearer (\S+)$/i.exec(header)?.[1];
    if (accessToken === undefined) {
      throw new ApiError(
        'invalid_token',
        'Authorization header must be "Bearer <accessToken>"',
      );
    }
    response.locals.session = await getSessionByAccessToken(
      dependencies,
      accessToken,
    );
    next();
  };
}

export function getSession(response: Response): Session {
  const { session } = response.locals;
  if (session === undefined) {
    throw new Error('getSession was called without requireAuthentication');
  }
  return session;
}

/** Returns the authenticated user of the request. */
export function getActor(response: Response): User {
  return getSession(response).user;
}

export function requirePermission(permission: Permission): RequestHandler {
  return (_request, response, next) => {
    assertPermission(getActor(response), permission);
    next();
  };
}
