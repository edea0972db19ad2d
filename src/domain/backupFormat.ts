import * as z from 'zod';

import { BackupError } from './backupError';
import type { StoredRecord } from './bowlRecord';
import { bowlContentSchema } from './bowlSchema';

export const MANIFEST_PATH = 'manifest.json';
/** One record per line, so that a large log is parsed in batches. */
export const RECORDS_PATH = 'records.jsonl';
/** A photo's path in the archive is its `localUri`. */
export const PHOTOS_PATH = 'photos';

const FORMAT_NAME = 'ramen-check-log-backup';
/** Increase it when a record gains a field or a value, which an older release would lose. */
const FORMAT_VERSION = 1;
const PHOTO_PATH_PATTERN = /^photos\/[\w-]+\.jpg$/;

const instantSchema = z.iso.datetime({ offset: true });

/** The fields that the manifest of every version has. */
const formatSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

const manifestSchema = formatSchema.extend({
  createdAt: instantSchema,
  recordCount: z.int().nonnegative(),
});

export type BackupManifest = z.infer<typeof manifestSchema>;

const recordSchema = z.object({
  id: z.string().min(1),
  ...bowlContentSchema.shape,
  createdAt: instantSchema,
  updatedAt: instantSchema,
}) satisfies z.ZodType<StoredRecord>;

const SERIALIZED_KEYS = [
  ...Object.keys(recordSchema.shape),
  ...Object.keys(recordSchema.shape.photos.element.shape),
];

/** Returns `undefined`, which every schema rejects, when `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function serializeManifest(createdAt: string, recordCount: number): string {
  const manifest = { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, recordCount };
  return JSON.stringify(manifest, null, 2);
}

export function parseManifest(text: string): BackupManifest {
  const json = parseJson(text);
  const format = formatSchema.safeParse(json).data;
  if (!format) throw new BackupError('foreign', `The manifest's format is not "${FORMAT_NAME}"`);
  if (format.version > FORMAT_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version ${format.version} is newer than the supported version ${FORMAT_VERSION}`,
    );
  }

  const { data: manifest, error } = manifestSchema.safeParse(json);
  if (error) throw new BackupError('damaged', `Invalid manifest: ${z.prettifyError(error)}`);
  return manifest;
}

/** Writes the fields of `StoredRecord` in a fixed order, and omits all others. */
export function serializeRecordLine(record: StoredRecord): string {
  return JSON.stringify(record, SERIALIZED_KEYS);
}

export function parseRecordLine(line: string): StoredRecord {
  const { data: record, error } = recordSchema.safeParse(parseJson(line));
  if (error) {
    // The only custom check of `shopId` is the catalog lookup.
    const hasUnknownShop = error.issues.some(
      ({ path, code }) => path[0] === 'shopId' && code === 'custom',
    );
    const message = `Invalid record: ${z.prettifyError(error)}`;
    throw new BackupError(hasUnknownShop ? 'unknownShop' : 'damaged', message);
  }

  for (const { localUri } of record.photos) {
    if (!PHOTO_PATH_PATTERN.test(localUri)) {
      throw new BackupError(
        'unsafePath',
        `localUri "${localUri}" is not a JPEG in ${PHOTOS_PATH}/`,
      );
    }
  }
  return record;
}

/** Returns whether `entryPath` is absolute or has a `..` segment, with either path separator. */
export function isUnsafeEntryPath(entryPath: string): boolean {
  return /^([a-z]:)?[/\\]/i.test(entryPath) || entryPath.split(/[/\\]/).includes('..');
}
