import { CSV_HEADER, formatCsvRows } from '../../domain/csv/formatCsv';
import { getDeviceDate } from '../../domain/dates';
import type { Language } from '../../i18n/defineMessages';
import type { ProgressListener } from '../processInBatches';
import { processAllRecords } from '../records/processAllRecords';
import type { ServiceContext } from '../serviceContext';

const EXPORT_DIRECTORY = 'csv-export';

/** Writes every record, newest first, to a CSV file and opens the share sheet with it. */
export async function exportCsv(
  context: ServiceContext,
  language: Language,
  onProgress?: ProgressListener,
): Promise<void> {
  const { fileSystem, shareSheet } = context;
  const chunks = [CSV_HEADER];
  await processAllRecords(
    context,
    (records) => chunks.push(formatCsvRows(records, language)),
    onProgress,
  );
  const fileName = `ramen-check-log-${getDeviceDate(Date.now())}.csv`;
  const fileUri = fileSystem.getCacheUri(`${EXPORT_DIRECTORY}/${fileName}`);

  // The receiving app may read the file after the sheet closes, so only the next export deletes it.
  fileSystem.deleteDirectory(fileSystem.getCacheUri(EXPORT_DIRECTORY));
  // Bytes, so that the byte order mark does not depend on a native string conversion.
  fileSystem.writeFile(fileUri, new TextEncoder().encode(chunks.join('')));
  await shareSheet.shareFile(fileUri, 'text/csv');
}
