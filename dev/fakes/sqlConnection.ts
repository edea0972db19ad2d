/* eslint-disable @typescript-eslint/require-await -- `async` turns sql.js's exceptions into rejections. */
import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '../../src/db/database';

/** Opens an empty in-memory database on real SQLite, compiled to WebAssembly. */
export async function openMemoryConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    async execAsync(sql) {
      database.exec(sql);
    },

    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },

    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },

    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
