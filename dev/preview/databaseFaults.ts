import type { SqlConnection } from '../../src/db/database';
import { openSqlConnection } from '../../src/platform/sqlConnection';
import { getPreviewOption } from './previewOptions';

function rejectWithFault(): Promise<never> {
  return Promise.reject(new Error(`Simulated fault: database=${getPreviewOption('database')}`));
}

/** The real expo-sqlite connection, with the faults that the `database` option selects. */
export async function openPreviewConnection(): Promise<SqlConnection> {
  if (getPreviewOption('database') === 'unavailable') return rejectWithFault();
  const connection = await openSqlConnection();

  return {
    execAsync: (sql) => connection.execAsync(sql),
    withTransactionAsync: (task) => connection.withTransactionAsync(task),

    runAsync: (sql, parameters) =>
      getPreviewOption('database') === 'write-error'
        ? rejectWithFault()
        : connection.runAsync(sql, parameters),

    getAllAsync(sql, parameters) {
      const fault = /\bFROM records\b/.test(sql) ? getPreviewOption('database') : null;
      if (fault === 'read-error') return rejectWithFault();
      if (fault === 'loading') return new Promise(() => undefined);
      return connection.getAllAsync(sql, parameters);
    },
  };
}
