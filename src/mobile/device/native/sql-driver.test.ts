import { openAsync } from '@op-engineering/op-sqlite';
import { createSqlDriver } from './sql-driver';

jest.mock('@op-engineering/op-sqlite', () => ({ openAsync: jest.fn() }));

const database = {
  execute: jest.fn(),
  closeAsync: jest.fn(),
  delete: jest.fn(),
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(openAsync).mockResolvedValue(database);
});

describe('openDatabase', () => {
  it('enables WAL with durable commits', async () => {
    await createSqlDriver().openDatabase('user.db');

    expect(database.execute.mock.calls).toEqual([
      ['PRAGMA journal_mode = WAL'],
      ['PRAGMA synchronous = FULL'],
      ['PRAGMA fullfsync = ON'],
    ]);
  });

  it('closes the connection when a pragma fails', async () => {
    database.execute.mockRejectedValue(new Error('disk I/O error'));

    await expect(createSqlDriver().openDatabase('user.db')).rejects.toThrow(
      'disk I/O error',
    );
    expect(database.closeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('a connection', () => {
  it('binds the parameters and returns the rows', async () => {
    const connection = await createSqlDriver().openDatabase('user.db');
    database.execute.mockResolvedValue({
      rowsAffected: 0,
      rows: [{ total: 7 }],
    });

    const rows = await connection.executeSql('SELECT ? AS total', [7]);

    expect(database.execute).toHaveBeenLastCalledWith('SELECT ? AS total', [7]);
    expect(rows).toEqual([{ total: 7 }]);
  });

  it('rejects when a statement fails', async () => {
    const connection = await createSqlDriver().openDatabase('user.db');
    database.execute.mockRejectedValue(new Error('database or disk is full'));

    await expect(connection.executeSql('COMMIT', [])).rejects.toThrow(
      'disk is full',
    );
  });

  it('closes without deleting the database', async () => {
    const connection = await createSqlDriver().openDatabase('user.db');

    await connection.close();

    expect(database.closeAsync).toHaveBeenCalledTimes(1);
    expect(database.delete).not.toHaveBeenCalled();
  });
});

describe('deleteDatabase', () => {
  it('deletes the named database', async () => {
    await createSqlDriver().deleteDatabase('user.db');

    expect(openAsync).toHaveBeenCalledWith({ name: 'user.db' });
    expect(database.delete).toHaveBeenCalledTimes(1);
  });
});
