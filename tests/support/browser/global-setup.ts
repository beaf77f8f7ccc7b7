import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';
import checkDatabaseConnection from '../check-database-connection';

/** Builds the preview into a directory of this run, and returns the teardown function. */
export default async function buildPreview(): Promise<() => Promise<void>> {
  await checkDatabaseConnection();

  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'standfast-preview-'),
  );
  // Workers inherit this process's environment.
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  // A development build keeps the warnings of React and the libraries, which fail a test.
  process.env.NODE_ENV = 'development';
  await build({
    configFile: path.join(
      import.meta.dirname,
      '../../../dev/preview/vite.config.ts',
    ),
    mode: 'development',
    logLevel: 'error',
    build: { outDir: outputDirectory },
  });

  return () => rm(outputDirectory, { recursive: true });
}
