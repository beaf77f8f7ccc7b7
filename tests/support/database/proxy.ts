import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { getDatabaseUrl } from '../../../dev/backend/database-url';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** A loopback TCP proxy to PostgreSQL, which imitates a restart without affecting other clients. */
export interface DatabaseProxy {
  /** The address and port. */
  host: string;
  /** Resets the open connections, and every new one until `resume`. */
  interrupt: () => void;
  /** Interrupts when PostgreSQL has executed the next COMMIT, before its client learns the result. */
  interruptAtNextCommit: () => void;
  resume: () => void;
  close: () => Promise<void>;
}

export async function createDatabaseProxy(): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(getDatabaseUrl());
  const clients = new Set<Socket>();
  let mode: 'forwarding' | 'awaitingCommit' | 'interrupted' = 'forwarding';

  function interrupt(): void {
    mode = 'interrupted';
    clients.forEach(client => client.destroy());
  }

  function forwardConnection(client: Socket): void {
    const upstream = connect({
      host: hostname,
      port: Number(port) || DEFAULT_POSTGRESQL_PORT,
      noDelay: true,
    });
    function closeSockets(): void {
      clients.delete(client);
      client.destroy();
      upstream.destroy();
    }
    clients.add(client);
    client.on('close', closeSockets).on('error', closeSockets).pipe(upstream);
    upstream.on('close', closeSockets).on('error', closeSockets);
    upstream.on('data', chunk => {
      if (mode === 'awaitingCommit' && chunk.includes('COMMIT\0')) {
        interrupt();
      } else {
        client.write(chunk);
      }
    });
  }

  // The port stays bound during an interruption, so that no other process can take it.
  const server = createServer({ noDelay: true }, client =>
    mode === 'interrupted'
      ? client.resetAndDestroy()
      : forwardConnection(client),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    interrupt,
    interruptAtNextCommit() {
      mode = 'awaitingCommit';
    },
    resume() {
      mode = 'forwarding';
    },
    async close() {
      interrupt();
      await once(server.close(), 'close');
    },
  };
}
