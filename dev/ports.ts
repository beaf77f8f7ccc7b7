import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { LOOPBACK_HOST } from './addresses';

const POLL_INTERVAL_MS = 200;

export async function assertPortFree(port: number): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new Error(
      `Cannot listen on port ${port}; stop the process that uses it`,
      { cause: error },
    );
  }
  await once(server.close(), 'close');
}

async function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** The wait does not keep the process alive. */
export async function waitForPort(port: number): Promise<void> {
  while (!(await isPortListening(port))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
