import { listRecords } from '../../src/db/recordRepository';
import type { Language } from '../../src/i18n/defineMessages';
import { exportCsv } from '../../src/services/csv/exportCsv';
import { importRecords } from '../../src/services/csv/importRecords';
import { planCsvImport, type ShopChoices } from '../../src/services/csv/planCsvImport';
import { readCsvFile } from '../../src/services/csv/readCsvFile';
import type { FakeContext } from '../fakes/createFakeDependencies';

type FileContent = string | Uint8Array;

/** Makes the document picker return a file with `content`, and returns its URI. */
export function stagePickedFile(context: FakeContext, content: FileContent) {
  const uri = context.fileSystem.getCacheUri('bowls.csv');
  context.fileSystem.writeFile(uri, content);
  context.documentPicker.pickDocument = () => Promise.resolve({ uri, name: 'bowls.csv' });
  return uri;
}

export function readCsv(context: FakeContext, content: FileContent, language: Language = 'en') {
  return readCsvFile(context, stagePickedFile(context, content), language);
}

/** Reads, plans and imports `content`, and returns what the preview would show. */
export async function importCsv(
  context: FakeContext,
  content: FileContent,
  shopChoices?: ShopChoices,
) {
  const contents = await readCsv(context, content);
  const plan = await planCsvImport(context, contents.bowlRows, shopChoices);
  await importRecords(context, plan.newRecords);
  return { ...contents, ...plan };
}

/** Returns the exported text with its byte order mark. */
export async function exportCsvText(context: FakeContext, language: Language = 'en') {
  await exportCsv(context, language);
  const bytes = await context.fileSystem.readBytes(context.sharedFiles.at(-1)!.fileUri);
  return Buffer.from(bytes).toString('utf8');
}

export function listAllRecords({ database }: FakeContext) {
  return listRecords(database, { limit: 100_000 });
}
