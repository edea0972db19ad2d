import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { serializeManifest, serializeRecordLine } from '../../src/domain/backupFormat';
import type { StoredRecord } from '../../src/domain/bowlRecord';
import { applyRestore } from '../../src/services/backup/applyRestore';
import { prepareRestore } from '../../src/services/backup/prepareRestore';
import { listPhotoUris } from '../../src/services/backup/storedPhotos';
import type { FakeContext } from '../fakes/createFakeDependencies';
import { listAllRecords } from './storeRecords';
import { stubPickedFile } from './stubPickedFile';

export const ARCHIVE_CREATED_AT = '2024-06-01T21:30:00+09:00';
export const ARCHIVED_PHOTO_CONTENT = 'photo from the archive';

/** Builds a backup of `records`. An override adds or replaces an entry, or removes it with `null`. */
export function buildArchive(
  records: StoredRecord[],
  overrides: Record<string, string | null> = {},
) {
  const entries = Object.entries({
    'manifest.json': serializeManifest(ARCHIVE_CREATED_AT, records.length),
    'records.jsonl': records.map(serializeRecordLine).join('\n'),
    ...Object.fromEntries(listPhotoUris(records).map((path) => [path, ARCHIVED_PHOTO_CONTENT])),
    ...overrides,
  }).filter(([, text]) => text !== null);
  return zipSync(Object.fromEntries(entries.map(([path, text]) => [path, strToU8(text)])));
}

/** Returns the text of each entry, keyed by its path. */
export function readEntries(archive: Uint8Array) {
  const entries = Object.entries(unzipSync(archive));
  return Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
}

export async function prepareArchive(context: FakeContext, archive: Uint8Array) {
  stubPickedFile(context, archive);
  return (await prepareRestore(context))!;
}

export async function restoreArchive(context: FakeContext, archive: Uint8Array) {
  return applyRestore(context, await prepareArchive(context, archive));
}

/** Returns every record, and every file in the document and cache directories. */
export async function readPhoneState(context: FakeContext) {
  return { records: await listAllRecords(context), files: new Map(context.fileSystem.files) };
}
