import { CALL_FIELDS, REQUEST_FIELDS, SCALE_FIELDS } from '../bowlRecord';

/** The fields of a bowl that an imported row may omit. */
export const OPTIONAL_FIELDS = [
  'menuName',
  'priceYen',
  'noodleAmount',
  ...REQUEST_FIELDS,
  ...CALL_FIELDS,
  ...SCALE_FIELDS,
  'variance',
  'finishedSoup',
  'score',
  'note',
] as const;

export const EXPORT_COLUMNS = [
  'id',
  'shopId',
  'shopName',
  'lineageName',
  'servedAt',
  ...OPTIONAL_FIELDS,
  'publishState',
  'remotePostId',
  'createdAt',
  'updatedAt',
] as const;

/** `time` completes a `servedAt` that holds only a date. */
export const IMPORT_COLUMNS = [...EXPORT_COLUMNS, 'time'] as const;

export type OptionalField = (typeof OPTIONAL_FIELDS)[number];
export type ExportColumn = (typeof EXPORT_COLUMNS)[number];
export type ImportColumn = (typeof IMPORT_COLUMNS)[number];
