import express from 'express';
import { vi } from 'vitest';
import { createApp } from '../../../src/backend/app';
import type { Dependencies } from '../../../src/backend/dependencies';

function listRouterRoutes(mountPath: string, router: express.Router): string[] {
  return router.stack.flatMap(({ route }) =>
    route
      ? route.stack.map(({ method }) =>
          `${method.toUpperCase()} ${mountPath}${route.path}`.replace(
            /\/$/,
            '',
          ),
        )
      : [],
  );
}

/** Returns a method and a path, such as `PATCH /assets/:id`, for each route handler. */
export function listAppRoutes(dependencies: Dependencies): string[] {
  // Express does not keep the mount path of a router.
  const useSpy = vi.spyOn(express.application, 'use');
  const app = createApp(dependencies);
  const mountedRoutes = useSpy.mock.calls.flatMap(parameters =>
    parameters
      .filter(parameter => parameter instanceof express.Router)
      .flatMap(router => listRouterRoutes(String(parameters[0]), router)),
  );
  useSpy.mockRestore();
  return [...listRouterRoutes('', app.router), ...mountedRoutes];
}
