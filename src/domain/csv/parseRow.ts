import * as z from 'zod';

import { validation } from '../../i18n/messages/validation';
import { BOWL_DEFAULTS, SCALE_FIELDS, type StoredRecord } from '../bowlRecord';
import { bowlContentSchema, isTooFarInFuture } from '../bowlSchema';
import { CELL_PARSERS } from './cellParsers';
import { type ImportColumn, OPTIONAL_FIELDS } from './columns';
import type { RowError, RowErrorCode } from './importErrors';
import { matchShop, type ShopReference } from './matchShop';
import { parseDateTime } from './parseDateTime';
import type { CsvHeader } from './parseHeader';

/** What distinguishes one row's bowl from another's. */
export interface RowIdentity {
  /** `null` unless the row has a UUID: a fan's own numbering is not unique across files. */
  id: string | null;
  shop: ShopReference;
  servedAt: string;
}

export type RowContent = Omit<StoredRecord, 'id' | 'shopId'>;

/** Returns the row's text in `column`, which is empty when the row has no value there. */
type CellReader = (column: ImportColumn) => string;

const NO_VALUE_PATTERN = /^([-‐–—―−－ー]|#?n\/?a|null)$/i;
const EXPORTED_TIMESTAMP_PATTERN = z.regexes.datetime({ precision: 3 });
const RATING_COLUMNS: readonly ImportColumn[] = [...SCALE_FIELDS, 'score'];

const rowContentSchema = bowlContentSchema.omit({ shopId: true });

export function createCellReader({ columnIndexes }: CsvHeader, cells: string[]): CellReader {
  return (column) => {
    const index = columnIndexes[column];
    const text = index === undefined ? '' : (cells[index] ?? '');
    const isFreeText = column === 'menuName' || column === 'note';
    return !isFreeText && NO_VALUE_PATTERN.test(text) ? '' : text;
  };
}

function parseId(text: string): string | null {
  return z.regexes.guid.test(text) ? text.toLowerCase() : null;
}

/** Detects an unquoted delimiter, as in the price `1,000`, and a truncated row of an export. */
export function isMisaligned(header: CsvHeader, cells: string[]): boolean {
  const { priceYen: priceIndex, updatedAt: updatedAtIndex = 0 } = header.columnIndexes;
  const hasExtraCell = cells.slice(header.names.length).some((cell) => cell !== '');
  const hasSplitPrice =
    priceIndex !== undefined &&
    /^\D?\d{1,2},\d{3}円?$/.test(`${cells[priceIndex]},${cells[priceIndex + 1]}`);
  const isTruncated =
    cells.length <= updatedAtIndex && parseId(createCellReader(header, cells)('id')) !== null;
  return hasExtraCell || hasSplitPrice || isTruncated;
}

export function parseRowIdentity(readCell: CellReader): RowIdentity | RowError {
  if (readCell('servedAt') === '') return { code: 'dateMissing' };
  const result = parseDateTime(readCell('servedAt'), readCell('time'));
  if ('code' in result) {
    const isTimeColumn = result.code === 'timeInvalid' && readCell('time') !== '';
    return { code: result.code, column: isTimeColumn ? 'time' : 'servedAt' };
  }
  if (isTooFarInFuture(result.dateTime, Date.now())) {
    return { code: 'servedAtInFuture', column: 'servedAt' };
  }
  const shop = matchShop(readCell('shopId'), readCell('shopName'));
  return 'code' in shop ? shop : { id: parseId(readCell('id')), shop, servedAt: result.dateTime };
}

function convertSchemaError({ issues: [issue] }: z.ZodError): RowError {
  const column = issue?.path[0] as ImportColumn;
  if (issue && issue.message in validation.en) {
    return { code: issue.message as RowErrorCode, column };
  }
  return { code: RATING_COLUMNS.includes(column) ? 'ratingInvalid' : 'choiceInvalid', column };
}

/** Returns the instant in UTC. An empty cell gives that of `servedAt`. */
function parseTimestamp(
  readCell: CellReader,
  column: 'createdAt' | 'updatedAt',
  servedAt: string,
): string | RowError {
  const text = readCell(column);
  // Skips the general parser, which is the largest cost of reading an export.
  if (EXPORTED_TIMESTAMP_PATTERN.test(text)) return text;
  const result = text === '' ? { dateTime: servedAt } : parseDateTime(text);
  return 'code' in result ? { code: result.code, column } : new Date(result.dateTime).toISOString();
}

export function parseRowContent(
  readCell: CellReader,
  servedAt: string,
  defaultMenuName: string,
): RowContent | RowError {
  const values: Record<string, unknown> = { servedAt, menuName: defaultMenuName, ...BOWL_DEFAULTS };
  for (const field of OPTIONAL_FIELDS) {
    const text = readCell(field);
    if (text !== '') values[field] = CELL_PARSERS[field](text);
  }
  const content = rowContentSchema.safeParse(values);
  if (!content.success) return convertSchemaError(content.error);

  const createdAt = parseTimestamp(readCell, 'createdAt', servedAt);
  if (typeof createdAt !== 'string') return createdAt;
  const updatedAt = parseTimestamp(readCell, 'updatedAt', servedAt);
  if (typeof updatedAt !== 'string') return updatedAt;
  return { createdAt, updatedAt, ...content.data };
}
