import path from 'node:path';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { loadConfig, type Environment } from '../src/backend/config/config';
import { runCommand } from '../src/backend/run-command';
import {
  API_PORT,
  getLoopbackUrl,
  LOOPBACK_HOST,
  METRO_PORT,
  PREVIEW_PORT,
} from './addresses';
import { getDatabaseName } from './backend/database-url';
import { createEnvironment } from './backend/environment';
import { prepareDatabase } from './backend/prepare-database';
import { assertPortFree, waitForPort } from './ports';
import { seedDatabase } from './seed/seed-database';
import { insertTestLogins } from './seed/users';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from './test-logins';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const PORTS = [API_PORT, METRO_PORT, PREVIEW_PORT];

function printSummary(): void {
  const loginLines = Object.entries(TEST_LOGINS).map(
    ([role, { email }]) => `  ${role.padEnd(16)}${email}`,
  );
  console.log(`
Standfast is running. Press Ctrl-C to stop.
  Preview         ${getLoopbackUrl(PREVIEW_PORT)}
  API             ${getLoopbackUrl(API_PORT)}
  Metro           ${getLoopbackUrl(METRO_PORT)}

Test logins, all with the password ${TEST_LOGIN_PASSWORD}
${loginLines.join('\n')}
`);
}

/** Runs the API, Metro and the preview until one of them exits or the user presses Ctrl-C. */
async function runServers(apiEnvironment: Environment): Promise<void> {
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: 'tsx watch --clear-screen=false dev/backend/server.ts',
        env: apiEnvironment,
      },
      {
        name: 'metro',
        command: `react-native start --host ${LOOPBACK_HOST} --port ${METRO_PORT} --no-interactive`,
        cwd: path.join(ROOT_DIRECTORY, 'src/mobile'),
      },
      {
        name: 'preview',
        command: 'vite --config dev/preview/vite.config.ts --logLevel warn',
      },
    ],
    {
      cwd: ROOT_DIRECTORY,
      prefixColors: 'auto',
      killOthersOn: ['success', 'failure'],
    },
  );
  await result.catch(() => {
    throw new Error('A development server failed; its output is above.');
  });
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { 'no-seed': { type: 'boolean' } } });
  const isSeeded = !values['no-seed'];
  const environment = createEnvironment({ isSeeded });
  const config = loadConfig({ ...process.env, ...environment });

  await Promise.all(PORTS.map(assertPortFree));
  console.log(`Preparing database ${getDatabaseName(config.databaseUrl)}`);
  await prepareDatabase(config, isSeeded ? seedDatabase : insertTestLogins);

  void Promise.all(PORTS.map(waitForPort)).then(printSummary);
  await runServers(environment);
});
