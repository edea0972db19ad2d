import type { Language } from '../../src/i18n/defineMessages';
import { exportCsv } from '../../src/services/csv/exportCsv';
import { importRecords } from '../../src/services/csv/importRecords';
import { pickCsvFile } from '../../src/services/csv/pickCsvFile';
import { planCsvImport, type ShopChoices } from '../../src/services/csv/planCsvImport';
import type { FakeContext } from '../fakes/createFakeDependencies';
import { stubPickedFile } from './stubPickedFile';

type FileContent = string | Uint8Array;

export async function readCsv(
  context: FakeContext,
  content: FileContent,
  language: Language = 'en',
) {
  stubPickedFile(context, content, 'bowls.csv');
  return (await pickCsvFile(context, language))!;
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
