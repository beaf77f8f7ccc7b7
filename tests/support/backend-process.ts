import { execFile, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';
import type { Environment } from '../../src/backend/config/config';

export interface BackendProcess {
  child: ChildProcess;
  /** What the process has written so far. */
  output: { stdout: string; stderr: string };
  result: Promise<{ exitCode: number | null; stdout: string; stderr: string }>;
}

/** Runs an entry point, given relative to src/backend, with only the variables in `environment`. */
export function spawnBackendProcess(
  entryPath: string,
  environment: Environment,
  args: string[] = [],
): BackendProcess {
  const entryUrl = new URL(`../../src/backend/${entryPath}`, import.meta.url);
  const child = execFile(
    process.execPath,
    ['--import', 'tsx', fileURLToPath(entryUrl), ...args],
    { env: environment },
  );
  onTestFinished(() => {
    child.kill('SIGKILL');
  });

  const output = { stdout: '', stderr: '' };
  child.stdout?.on('data', chunk => (output.stdout += chunk));
  child.stderr?.on('data', chunk => (output.stderr += chunk));
  const result = once(child, 'close').then(() => ({
    ...output,
    exitCode: child.exitCode,
  }));
  return { child, output, result };
}

/** For a process that runs server.ts. */
export async function waitForServerUrl({
  output,
}: BackendProcess): Promise<string> {
  const [line] = await vi.waitUntil(
    () => /^.*"server listening"}$/m.exec(output.stdout),
    { timeout: 20_000 },
  );
  return JSON.parse(line).url;
}
