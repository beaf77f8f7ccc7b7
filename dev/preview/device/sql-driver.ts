import { createStore, del, get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {
  SqlConnection,
  SqlDriver,
  SqlValue,
} from '../../../src/mobile/device/sql-driver';

const BEGIN_PATTERN = /^\s*begin\b/i;
const COMMIT_PATTERN = /^\s*(commit|end)\b/i;
const ROLLBACK_PATTERN = /^\s*rollback\b(?!.*\bto\b)/i;

function runStatement(
  database: Database,
  sql: string,
  parameters: SqlValue[] = [],
): Record<string, unknown>[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Returns a value that differs after any write to rows, schema or `user_version`. */
function getWriteVersion(database: Database): string {
  return JSON.stringify(
    runStatement(
      database,
      'SELECT total_changes(), * FROM pragma_schema_version, pragma_user_version',
    ),
  );
}

/** `export()` reopens the database, which rolls back a transaction and resets pragmas. */
function exportDatabase(database: Database): Uint8Array {
  const [pragmaRow] = runStatement(database, 'PRAGMA foreign_keys');
  const bytes = database.export();
  database.run(`PRAGMA foreign_keys = ${Number(pragmaRow?.foreign_keys)}`);
  return bytes;
}

function createConnection(
  database: Database,
  saveFile: (bytes: Uint8Array) => Promise<void>,
): SqlConnection {
  let isInTransaction = false;
  let savedWriteVersion: string | null = getWriteVersion(database);

  async function saveChanges(): Promise<void> {
    // Stays null if `saveFile` rejects, so that the next statement saves again.
    savedWriteVersion = null;
    await saveFile(exportDatabase(database));
    savedWriteVersion = getWriteVersion(database);
  }

  return {
    async executeSql(sql, parameters) {
      // ROLLBACK throws if SQLite has already rolled back; a failed COMMIT stays open.
      if (ROLLBACK_PATTERN.test(sql)) {
        isInTransaction = false;
      }
      const rows = runStatement(database, sql, parameters);
      if (BEGIN_PATTERN.test(sql)) {
        isInTransaction = true;
      } else if (COMMIT_PATTERN.test(sql)) {
        isInTransaction = false;
      }

      if (!isInTransaction && getWriteVersion(database) !== savedWriteVersion) {
        await saveChanges();
      }
      return rows;
    },
    close() {
      database.close();
      return Promise.resolve();
    },
  };
}

/** SQLite in memory, saved whole to IndexedDB before each committed write resolves. */
export function createSqlDriver(): SqlDriver {
  const store = createStore('sqlite', 'files');
  const sqlJsPromise = initSqlJs({ locateFile: () => wasmUrl });

  return {
    async openDatabase(fileName) {
      const sqlJs = await sqlJsPromise;
      const savedBytes = await get<Uint8Array>(fileName, store);
      return createConnection(new sqlJs.Database(savedBytes), bytes =>
        set(fileName, bytes, store),
      );
    },
    deleteDatabase: fileName => del(fileName, store),
  };
}
