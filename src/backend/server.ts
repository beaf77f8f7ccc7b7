import { loadConfig } from './config/config';
import { runCommand } from './run-command';
import { runServer } from './run-server';

await runCommand(() => runServer(loadConfig(process.env)));
