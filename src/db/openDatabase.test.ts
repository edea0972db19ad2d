import { openMemoryConnection } from '../../dev/fakes/sqlConnection';
import type { SqlReader } from './database';
import { DatabaseTooNewError, openDatabase } from './openDatabase';

const CREATE_ITEMS = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('first');";
const ADD_ITEM = "INSERT INTO items VALUES ('second');";

async function listItemNames(reader: SqlReader) {
  const rows = await reader.getAllAsync<{ name: string }>('SELECT name FROM items', []);
  return rows.map((row) => row.name);
}

describe('openDatabase', () => {
  it('applies only the migrations that are pending', async () => {
    const connection = await openMemoryConnection();
    await openDatabase(connection, [CREATE_ITEMS]);

    const database = await openDatabase(connection, [CREATE_ITEMS, ADD_ITEM]);

    expect(await listItemNames(database)).toEqual(['first', 'second']);
  });

  it('rolls back a migration that fails', async () => {
    const connection = await openMemoryConnection();

    const result = openDatabase(connection, [CREATE_ITEMS, 'DELETE FROM items; NOT SQL;']);

    await expect(result).rejects.toThrow('syntax error');
    expect(await listItemNames(connection)).toEqual(['first']);
  });

  it('refuses a database from a newer version without changing it', async () => {
    const connection = await openMemoryConnection();
    await openDatabase(connection, [CREATE_ITEMS, ADD_ITEM]);

    await expect(openDatabase(connection, [CREATE_ITEMS])).rejects.toThrow(DatabaseTooNewError);
    expect(await listItemNames(connection)).toEqual(['first', 'second']);
  });
});

describe('runTransaction', () => {
  it('commits a transaction that overlaps one that fails', async () => {
    const database = await openDatabase(await openMemoryConnection(), [CREATE_ITEMS]);

    await Promise.allSettled([
      database.runTransaction(async (transaction) => {
        await transaction.runAsync('DELETE FROM items', []);
        throw new Error('Simulated failure');
      }),
      database.runTransaction((transaction) => transaction.runAsync(ADD_ITEM, [])),
    ]);

    expect(await listItemNames(database)).toEqual(['first', 'second']);
  });
});
