import type { SqlReader } from './database';

export interface RecordIdentity {
  id: string;
  shopId: string;
  servedAtMs: number;
}

export function listRecordIdentities(reader: SqlReader): Promise<RecordIdentity[]> {
  return reader.getAllAsync<RecordIdentity>(
    'SELECT id, shop_id AS shopId, served_at_ms AS servedAtMs FROM records',
    [],
  );
}

/** Returns those of `recordIds` that a stored record has. */
export async function findStoredIds(reader: SqlReader, recordIds: string[]): Promise<Set<string>> {
  const rows = await reader.getAllAsync<{ id: string }>(
    'SELECT id FROM records WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(recordIds)],
  );
  return new Set(rows.map((row) => row.id));
}
