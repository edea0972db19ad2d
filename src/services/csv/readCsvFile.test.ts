import { strToU8, zipSync } from 'fflate';

import { createFakeContext, type FakeContext } from '../../../dev/fakes/createFakeDependencies';
import { readCsv } from '../../../dev/testing/csvTransfer';
import { stubPickedFile } from '../../../dev/testing/stubPickedFile';
import { MAX_CSV_MEGABYTES, MAX_CSV_ROW_COUNT } from '../../domain/csv/importErrors';
import { pickCsvFile } from './pickCsvFile';

let context: FakeContext;

beforeEach(async () => {
  context = await createFakeContext();
});

it.each([
  ['UTF-16 with tabs', Buffer.from('\uFEFF日付\t店名\r\n2024/5/3\t目黒店\r\n', 'utf16le')],
  ['two columns with semicolons', 'Date;Shop\n2024/5/3;Meguro\n'],
  ['CR line endings', 'Date,Shop\r2024/5/3,Meguro\r'],
  ['mixed line endings', 'My log\r\n\r\nDate,Shop\n2024/5/3,"Meguro"\r\n'],
  ['a separator hint', 'sep=;\nDate;Shop;Note\n2024/5/3;Meguro;hot, salty\n'],
])('reads a file with %s', async (_description, content) => {
  const { bowlRows } = await readCsv(context, content);

  expect(bowlRows).toMatchObject([
    { shop: { shopId: 'jiro-meguro' }, content: { menuName: 'Ramen' } },
  ]);
});

it('numbers rows as a spreadsheet does', async () => {
  const text = 'Title\n\nDate,Shop,Note\n2024/5/3,Meguro,"two\nlines"\n,,\nsoon,Meguro,\n';

  const { rejectedRows } = await readCsv(context, text);

  expect(rejectedRows).toMatchObject([{ rowNumber: 6 }]);
});

it('uses the default menu name of the interface language', async () => {
  const { bowlRows } = await readCsv(context, 'Date,Shop\n2024/5/3,Meguro', 'ja');

  expect(bowlRows).toMatchObject([{ content: { menuName: 'ラーメン' } }]);
});

it.each([
  ['empty', ''],
  ['headerMissing', 'Date,Score\n2024/5/3,4'],
  ['notText', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ['tooLarge', 'x'.repeat(MAX_CSV_MEGABYTES * 1024 ** 2 + 1)],
  ['tooManyRows', `Date,Shop\n${'2024/5/3,Meguro\n'.repeat(MAX_CSV_ROW_COUNT + 1)}`],
])('refuses a file as %s', async (code, content) => {
  await expect(readCsv(context, content)).rejects.toMatchObject({ code });
});

it('refuses Windows-1252 quotation marks', async () => {
  const content = Buffer.from('Date,Shop,Note\n2024/5/3,Meguro,\x93good\x94\n', 'latin1');

  await expect(readCsv(context, content)).rejects.toMatchObject({ code: 'notText' });
});

it('reports a Windows-1252 apostrophe that was decoded as Shift_JIS', async () => {
  const content = Buffer.from('Date,Shop,Note\n2024/5/3,Meguro,it\x92s good\n', 'latin1');

  expect((await readCsv(context, content)).corruptedText).toBe('it痴 good');
});

it('does not count empty rows toward the limit', async () => {
  const text = `Date,Shop\n2024/5/3,Meguro\n${',\n'.repeat(MAX_CSV_ROW_COUNT * 2)}`;

  expect((await readCsv(context, text)).bowlRows).toHaveLength(1);
});

it('refuses a file in which an unclosed quote would merge rows', async () => {
  const text = 'Date,Shop,Note\n2024/5/3,Meguro,"good\n2024/5/4,Meguro,fine\n';

  await expect(readCsv(context, text)).rejects.toMatchObject({
    code: 'quoteMalformed',
    rowNumber: 2,
  });
});

it('finds a malformed quote after the first chunk', async () => {
  const validRows = '2024/5/3,Meguro,"good"\r\n'.repeat(10_000);
  const text = `Date,Shop,Note\r\n${validRows}2024/5/3,Meguro,"good\r\n${validRows}`;

  await expect(readCsv(context, text)).rejects.toMatchObject({
    code: 'quoteMalformed',
    rowNumber: 10_002,
  });
});

it('deletes the picker’s copy of the file after reading it', async () => {
  stubPickedFile(context, 'Date,Shop');

  await pickCsvFile(context, 'en');

  expect(context.fileSystem.files.size).toBe(0);
});
