import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

export interface SqlReader {
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
}

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection extends Transaction {
  execAsync(sql: string): Promise<void>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** Reads run at any time. Writes are possible only inside `runTransaction`, which does not nest. */
export interface Database extends SqlReader {
  runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  // `withTransactionAsync` includes every statement that runs on the connection while it is open.
  const transactionMutex = new Mutex();

  return {
    getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),

    runTransaction: <Result>(task: (transaction: Transaction) => Promise<Result>) =>
      transactionMutex.runExclusive(async () => {
        let result!: Result;
        await connection.withTransactionAsync(async () => {
          result = await task(connection);
        });
        return result;
      }),
  };
}
