import { PUSH_SOCKET_PATH } from '@standfast/domain';
import { createApp } from './app';
import type { AppConfig } from './config/config';
import {
  createDependencies,
  type DependencyOptions,
} from './create-dependencies';
import type { Dependencies } from './dependencies';
import { startHttpServer } from './http-server';
import { startPushServer, type PushServer } from './push/push-server';

export interface RunningServer {
  url: string;
  dependencies: Dependencies;
  pushServer: PushServer;
  /** Closes the push sockets, finishes the requests in flight, then disconnects from the database. */
  close: () => Promise<void>;
}

/** Connects to the database, migrates it and listens. */
export async function startServer(
  config: AppConfig,
  options?: DependencyOptions,
): Promise<RunningServer> {
  const dependencies = await createDependencies(config, options);
  const { database } = dependencies;
  let pushServer: PushServer | undefined;
  try {
    pushServer = await startPushServer(dependencies);
    const httpServer = await startHttpServer(createApp(dependencies), config, {
      path: PUSH_SOCKET_PATH,
      listener: pushServer.handleUpgrade,
    });
    return {
      url: httpServer.url,
      dependencies,
      pushServer,
      close: async () => {
        await pushServer?.close();
        await httpServer.close();
        await database.destroy();
      },
    };
  } catch (error) {
    await pushServer?.close();
    await database.destroy();
    throw error;
  }
}
