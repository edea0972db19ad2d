import type { validation } from '../../i18n/messages/validation';
import type { ImportColumn } from './columns';

export const MAX_CSV_MEGABYTES = 20;
export const MAX_CSV_ROW_COUNT = 50_000;

type FileErrorCode =
  'tooLarge' | 'tooManyRows' | 'notText' | 'empty' | 'headerMissing' | 'quoteMalformed';

/** The whole file is refused. `code` is a key under `csv.errors.file` in the translations. */
export class CsvFileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly rowNumber?: number,
  ) {
    super(`CSV file refused with code "${code}"${rowNumber ? ` at row ${rowNumber}` : ''}`);
    this.name = 'CsvFileError';
  }
}

export type DateErrorCode =
  'dateInvalid' | 'dateAmbiguous' | 'dateSerial' | 'yearMissing' | 'timeInvalid';

export type RowErrorCode =
  | DateErrorCode
  | keyof typeof validation.en
  | 'cellsMisaligned'
  | 'dateMissing'
  | 'shopMissing'
  | 'shopConflict'
  | 'idRepeated'
  | 'ratingInvalid'
  | 'choiceInvalid';

/** Why one row is rejected. Without `column`, the cause is the row as a whole. */
export interface RowError {
  code: RowErrorCode;
  column?: ImportColumn;
}
