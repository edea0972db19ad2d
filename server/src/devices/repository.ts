import assert from 'node:assert/strict';
import { and, eq, lte } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database.js';
import { devices } from '../db/schema.js';

/** Inserts the device, or resets the token and sequence of a known one. Returns its `authorId`. */
export async function upsertDevice(
  database: Database,
  device: typeof devices.$inferInsert,
): Promise<string> {
  const [row] = await database
    .insert(devices)
    .values(device)
    .onConflictDoUpdate({
      target: devices.deviceIdHash,
      set: { authTokenHash: device.authTokenHash, requestSequence: 0 },
    })
    .returning({ authorId: devices.authorId });
  assert(row, 'Device upsert returned no row');
  return row.authorId;
}

export async function findAuthorIdByTokenHash(
  database: Database,
  authTokenHash: string,
): Promise<string | undefined> {
  const [row] = await database
    .select({ authorId: devices.authorId })
    .from(devices)
    .where(eq(devices.authTokenHash, authTokenHash));
  return row?.authorId;
}

/**
 * Locks the device row until `transaction` ends. This serializes the writes of one author, and a
 * ban of that author, across all instances. Take this lock before any lock on a post.
 */
export async function lockDevice(
  transaction: Transaction,
  authorId: string,
): Promise<{ banned: boolean }> {
  const [row] = await transaction
    .select({ banned: devices.banned })
    .from(devices)
    .where(eq(devices.authorId, authorId))
    .for('no key update');
  assert(row, `No device has authorId ${authorId}`);
  return row;
}

/** Returns `false` if the stored sequence is higher, or if `authTokenHash` is no longer current. */
export async function advanceRequestSequence(
  transaction: Transaction,
  authTokenHash: string,
  requestSequence: number,
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(devices)
    .set({ requestSequence })
    .where(
      and(eq(devices.authTokenHash, authTokenHash), lte(devices.requestSequence, requestSequence)),
    );
  return rowCount === 1;
}
