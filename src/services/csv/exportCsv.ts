import { listRecords } from '../../db/recordRepository';
import { CSV_HEADER, formatCsvRows } from '../../domain/csv/formatCsv';
import { getDeviceDate } from '../../domain/dates';
import type { Language } from '../../i18n/defineMessages';
import { type ProgressListener, yieldToEventLoop } from '../processInBatches';
import { loadLogSummary } from '../records/loadRecords';
import type { ServiceContext } from '../serviceContext';

const EXPORT_DIRECTORY = 'csv-export';
const PAGE_SIZE = 500;

async function formatLog(
  context: ServiceContext,
  language: Language,
  onProgress?: ProgressListener,
): Promise<string> {
  const { bowlCount } = await loadLogSummary(context);
  const chunks = [CSV_HEADER];
  let exportedCount = 0;
  let records = await listRecords(context.database, { limit: PAGE_SIZE });
  while (records.length > 0) {
    chunks.push(formatCsvRows(records, language));
    exportedCount += records.length;
    onProgress?.(Math.min(exportedCount / bowlCount, 1));
    await yieldToEventLoop();
    records = await listRecords(context.database, { limit: PAGE_SIZE, cursor: records.at(-1) });
  }
  return chunks.join('');
}

/** Writes every record, newest first, to a CSV file and opens the share sheet with it. */
export async function exportCsv(
  context: ServiceContext,
  language: Language,
  onProgress?: ProgressListener,
): Promise<void> {
  const { fileSystem, shareSheet } = context;
  const text = await formatLog(context, language, onProgress);
  const fileName = `ramen-check-log-${getDeviceDate(Date.now())}.csv`;
  const fileUri = fileSystem.getCacheUri(`${EXPORT_DIRECTORY}/${fileName}`);

  // The receiving app may read the file after the sheet closes, so only the next export deletes it.
  fileSystem.deleteDirectory(fileSystem.getCacheUri(EXPORT_DIRECTORY));
  // Bytes, so that the byte order mark does not depend on a native string conversion.
  fileSystem.writeFile(fileUri, new TextEncoder().encode(text));
  await shareSheet.shareFile(fileUri, 'text/csv');
}
