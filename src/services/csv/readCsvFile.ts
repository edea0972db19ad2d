import Encoding from 'encoding-japanese';

import { ContentCollector, type CsvContents, type CsvRow } from '../../domain/csv/contentCollector';
import { CsvFileError, MAX_CSV_MEGABYTES, MAX_CSV_ROW_COUNT } from '../../domain/csv/importErrors';
import { type CsvHeader, parseHeader } from '../../domain/csv/parseHeader';
import { hasControlCharacters } from '../../domain/csv/spreadsheetText';
import type { Language } from '../../i18n/defineMessages';
import { bowl } from '../../i18n/messages/bowl';
import { processInBatches, type ProgressListener } from '../processInBatches';
import type { ServiceContext } from '../serviceContext';
import { parseCsvRows } from './parseCsvRows';

const MAX_CSV_BYTES = MAX_CSV_MEGABYTES * 1024 ** 2;
/** The header must be among this many non-empty rows at the top. */
const HEADER_SEARCH_ROW_COUNT = 50;

async function decodeFile({ fileSystem }: ServiceContext, fileUri: string): Promise<string> {
  if ((fileSystem.getFileSize(fileUri) ?? 0) > MAX_CSV_BYTES) throw new CsvFileError('tooLarge');
  const bytes = await fileSystem.readBytes(fileUri);
  const text = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  if (hasControlCharacters(text)) throw new CsvFileError('notText');
  return text;
}

function splitAtHeader(rows: CsvRow[]): { header: CsvHeader; dataRows: CsvRow[] } {
  for (const [index, { cells }] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const header = parseHeader(cells);
    if (header) return { header, dataRows: rows.slice(index + 1) };
  }
  throw new CsvFileError(rows.length === 0 ? 'empty' : 'headerMissing');
}

/**
 * Reads and validates a CSV file without storing anything. `language` selects the default menu name.
 * Rejects with `CsvFileError` when the file as a whole is unusable.
 */
export async function readCsvFile(
  context: ServiceContext,
  fileUri: string,
  language: Language,
  onProgress?: ProgressListener,
): Promise<CsvContents> {
  const text = await decodeFile(context, fileUri);
  const rows = await parseCsvRows(text, HEADER_SEARCH_ROW_COUNT + MAX_CSV_ROW_COUNT);
  const { header, dataRows } = splitAtHeader(rows);
  if (dataRows.length > MAX_CSV_ROW_COUNT) throw new CsvFileError('tooManyRows');

  const collector = new ContentCollector(header, bowl[language].defaultMenuName);
  await processInBatches(
    dataRows,
    (batch) => batch.forEach((row) => collector.addRow(row)),
    onProgress,
  );
  return collector.getContents();
}
