import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  ASSET_CATEGORIES,
  CRITICALITIES,
  getDefaultRegisterName,
  IMPORT_FIELDS,
  importOptionsSchema,
  MAX_IMPORT_BYTES,
  type ImportOptions,
} from '@standfast/domain';
import { z } from 'zod';
import { createFileSizeError } from '../import/limit-errors';
import { runCommand } from '../run-command';
import { importAssets } from '../services/asset-import.service';
import { formatImportReport } from './import-report';
import { runDatabaseCommand } from './database-command';

const USAGE = `Usage: npm run import-assets -- FILE [options]
  --dry-run                    report the result without saving it
  --register-name NAME         the register that the file's IDs belong to (default: the file name)
  --default-category VALUE     for new assets: ${ASSET_CATEGORIES.join(', ')}
  --default-criticality VALUE  for new assets: ${CRITICALITIES.join(', ')}
  --map FIELD=HEADER           read FIELD from that column, or ignore it when HEADER is empty; repeatable
FIELD is one of ${IMPORT_FIELDS.join(', ')}`;

interface Arguments {
  filePath: string;
  isDryRun: boolean;
  options: ImportOptions;
}

function parseMappingEntry(entry: string): [field: string, header: string] {
  const separatorIndex = entry.indexOf('=');
  if (separatorIndex === -1) {
    throw new Error(`--map must be FIELD=HEADER, received "${entry}"`);
  }
  return [entry.slice(0, separatorIndex), entry.slice(separatorIndex + 1)];
}

function parseArguments(): Arguments {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'dry-run': { type: 'boolean' },
      'register-name': { type: 'string' },
      'default-category': { type: 'string' },
      'default-criticality': { type: 'string' },
      map: { type: 'string', multiple: true, default: [] },
    },
  });
  const [file] = positionals;
  if (file === undefined || positionals.length > 1) {
    throw new Error(`Expected one FILE, received ${positionals.length}`);
  }
  return {
    // npm runs a script in the project's root, and puts the user's directory in INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '', file),
    // When `--` is left out, npm consumes --dry-run and sets this variable.
    isDryRun: values['dry-run'] ?? process.env.npm_config_dry_run === 'true',
    options: importOptionsSchema.parse({
      registerName:
        values['register-name'] ?? getDefaultRegisterName(path.basename(file)),
      defaultCategory: values['default-category']?.toLowerCase(),
      defaultCriticality: values['default-criticality']?.toLowerCase(),
      columnMapping: Object.fromEntries(values.map.map(parseMappingEntry)),
    }),
  };
}

function parseArgumentsOrShowUsage(): Arguments {
  try {
    return parseArguments();
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : (error as Error).message;
    throw new Error(`${reason}\n${USAGE}`);
  }
}

async function readSpreadsheet(filePath: string): Promise<Uint8Array> {
  const { size } = await stat(filePath);
  if (size > MAX_IMPORT_BYTES) {
    throw createFileSizeError();
  }
  return readFile(filePath);
}

await runCommand(async () => {
  const { filePath, isDryRun, options } = parseArgumentsOrShowUsage();
  const content = await readSpreadsheet(filePath);
  await runDatabaseCommand(async (database, config) => {
    const result = await importAssets(
      { database, config, clock: { now: () => new Date() } },
      { content, options, isDryRun, authorId: null },
    );
    console.log(formatImportReport(result, isDryRun));
  });
});
