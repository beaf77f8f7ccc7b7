import { runCommand } from './cli/run-command';
import { loadConfig } from './config/config';
import { runServer } from './run-server';

await runCommand(() => runServer(loadConfig(process.env)));
