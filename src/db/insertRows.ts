import type { SqlValue, Transaction } from './database';

/** Amortizes the cost of a native call while staying far below SQLite's 32,766 parameters. */
const ROWS_PER_STATEMENT = 100;

/**
 * Inserts `rows`, whose keys are column names. With `conflictColumn`, a row that already exists is
 * updated in place, which keeps the rows that reference it.
 */
export async function insertRows(
  transaction: Transaction,
  tableName: string,
  rows: readonly Record<string, SqlValue>[],
  conflictColumn?: string,
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns
    .filter((column) => column !== conflictColumn)
    .map((column) => `${column} = excluded.${column}`);
  const conflictClause = conflictColumn
    ? `ON CONFLICT (${conflictColumn}) DO UPDATE SET ${assignments.join(', ')}`
    : '';

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await transaction.runAsync(
      `INSERT INTO ${tableName} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
