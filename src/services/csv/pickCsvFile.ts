import type { CsvContents } from '../../domain/csv/contentCollector';
import type { Language } from '../../i18n/defineMessages';
import { type ProgressListener, yieldToEventLoop } from '../processInBatches';
import type { ServiceContext } from '../serviceContext';
import { readCsvFile } from './readCsvFile';

export interface CsvFile extends CsvContents {
  /** Differs each time a file is picked, even the same file. */
  id: string;
  name: string;
}

/** Resolves to `null` when the user cancels the picker. Progress starts once a file is picked. */
export async function pickCsvFile(
  context: ServiceContext,
  language: Language,
  onProgress?: ProgressListener,
): Promise<CsvFile | null> {
  const pickedDocument = await context.documentPicker.pickDocument();
  if (!pickedDocument) return null;
  onProgress?.(0);
  // Lets the progress view render before the file is decoded in one synchronous call.
  await yieldToEventLoop();
  try {
    const contents = await readCsvFile(context, pickedDocument.uri, language, onProgress);
    return { ...contents, id: context.generateUuid(), name: pickedDocument.name };
  } finally {
    context.fileSystem.deleteFile(pickedDocument.uri);
  }
}
