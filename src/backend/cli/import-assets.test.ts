import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect } from 'vitest';
import { spawnBackendProcess } from '../../../tests/support/backend-process';
import { it as importIt } from '../../../tests/support/fixtures/import-fixtures';

const REGISTER = 'ID,Name,Label,Lat,Lng\n1,Bore,B1,-12.4,130.9\n2,Tank,T1,,\n';

/** Runs the command as npm does for a user whose directory contains bores.csv. */
const it = importIt.extend('runImport', async ({ server }, { onCleanup }) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'standfast-import-'));
  onCleanup(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'bores.csv'), REGISTER);
  return (args: string[], environment = {}) =>
    spawnBackendProcess(
      'cli/import-assets.ts',
      { ...server.environment, ...environment, INIT_CWD: directory },
      args,
    ).result;
});

describe('import-assets', () => {
  it("reports on a file in the user's directory", async ({ runImport }) => {
    const { stdout } = await runImport(['bores.csv']);

    expect(stdout.trimEnd().split('\n')).toEqual([
      'Header in row 1: name="Name", lat="Lat", lng="Lng", externalId="ID"',
      'Skipped row 3: latitude and longitude must not be empty',
      'Imported: 1 created, 0 updated, 0 unchanged, 1 skipped',
    ]);
  });

  it('applies its options', async ({ runImport, listAssets }) => {
    await runImport([
      'bores.csv',
      '--register-name=Bores',
      '--default-category=water',
      '--default-criticality=High',
      '--map=name=Label',
    ]);

    expect(await listAssets()).toMatchObject([
      {
        registerName: 'Bores',
        category: 'water',
        criticality: 'high',
        name: 'B1',
      },
    ]);
  });

  it.for([
    { receiver: 'the command', args: ['--dry-run'], environment: {} },
    { receiver: 'npm', args: [], environment: { npm_config_dry_run: 'true' } },
  ])(
    'stores nothing when $receiver receives --dry-run',
    async ({ args, environment }, { runImport, listAssets }) => {
      const { stdout } = await runImport(['bores.csv', ...args], environment);

      expect(stdout).toContain('Dry run, nothing saved: 1 created');
      expect(await listAssets()).toEqual([]);
    },
  );

  it('fails with the cause when the file is refused', async ({ runImport }) => {
    const { exitCode, stderr } = await runImport(['bores.csv', '--map=lat=']);

    expect(exitCode).toBe(1);
    expect(stderr).toContain('needs a latitude and a longitude column');
  });

  it('prints the usage without a file', async ({ runImport }) => {
    const { exitCode, stderr } = await runImport([]);

    expect(exitCode).toBe(1);
    expect(stderr).toContain('Usage: npm run import-assets');
  });
});
