import { hasPermission, type Permission, type User } from '@standfast/domain';
import type { RequestHandler, Response } from 'express';
import { ApiError } from '../api-error';
import type { Dependencies } from '../dependencies';
import { getUserByAccessToken } from '../services/sign-in.service';

declare module 'express-serve-static-core' {
  interface Locals {
    actor?: User;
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
    response.locals.actor = await getUserByAccessToken(
      dependencies,
      accessToken,
    );
    next();
  };
}

/** Returns the authenticated user of the request. */
export function getActor(response: Response): User {
  const { actor } = response.locals;
  if (actor === undefined) {
    throw new Error('getActor was called without requireAuthentication');
  }
  return actor;
}

export function requirePermission(permission: Permission): RequestHandler {
  return (_request, response, next) => {
    const { role } = getActor(response);
    if (!hasPermission(role, permission)) {
      throw new ApiError(
        'forbidden',
        `role ${role} lacks the ${permission} permission`,
      );
    }
    next();
  };
}
