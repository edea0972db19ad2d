import fc from 'fast-check';
import Papa from 'papaparse';

import { createFakeContext } from '../../../dev/fakes/createFakeDependencies';
import { generateRecords } from '../../../dev/sampleData/generateRecords';
import { buildBowlRecord, buildPhoto } from '../../../dev/testing/builders';
import { encodeShiftJis } from '../../../dev/testing/csvFiles';
import { exportCsvText, importCsv } from '../../../dev/testing/csvTransfer';
import { createContextWithRecords, listAllRecords } from '../../../dev/testing/storeRecords';
import type { StoredRecord } from '../../domain/bowlRecord';
import type { Language } from '../../i18n/defineMessages';

async function exportRow(record: StoredRecord, language?: Language) {
  const text = await exportCsvText(await createContextWithRecords([record]), language);
  return Papa.parse<Record<string, string>>(text, { header: true }).data[0]!;
}

async function importIntoEmptyLog(content: string | Uint8Array) {
  const context = await createFakeContext();
  await importCsv(context, content);
  return listAllRecords(context);
}

describe('the exported file', () => {
  it('has only a byte order mark and the header when the log is empty', async () => {
    expect(await exportCsvText(await createFakeContext())).toMatch(/^\uFEFFid,[\w,]+\r\n$/);
  });

  it('is shared with a CSV extension and type', async () => {
    const context = await createFakeContext();

    await exportCsvText(context);

    expect(context.sharedFiles).toEqual([
      { fileUri: expect.stringMatching(/\.csv$/), mimeType: 'text/csv' },
    ]);
  });

  it('has every field but photos, plus the shop and lineage names', async () => {
    const record = buildBowlRecord({ photos: [buildPhoto()] });
    const fields = Object.keys(record).filter((field) => field !== 'photos');

    const row = await exportRow(record);

    expect(Object.keys(row).sort()).toEqual([...fields, 'shopName', 'lineageName'].sort());
  });

  it('names the shop in the interface language', async () => {
    expect(await exportRow(buildBowlRecord(), 'ja')).toMatchObject({
      shopName: 'ラーメン二郎 三田本店',
    });
  });

  it.each(['=1+1', '+1', '-豚\n+玉子', '@fan', '＝1', '1/2', '007', "'quoted'"])(
    'keeps %j as text in a spreadsheet',
    async (text) => {
      const row = await exportRow(buildBowlRecord({ menuName: text, note: text }));

      expect(row).toMatchObject({ menuName: `'${text}`, note: `'${text}` });
    },
  );
});

describe('importing an export', () => {
  const textArbitrary = fc
    .array(fc.constantFrom(...'"\',;|\t\n\r =+-@＝\\/0a豚ｱ🍜', '\r\n'), { maxLength: 20 })
    .map((characters) => characters.join('').trim());
  const editsArbitrary = fc.record({
    menuName: textArbitrary.filter((text) => text !== ''),
    note: textArbitrary,
    servedAt: fc.constantFrom(
      '2024-05-03T00:00:00+09:00',
      '2024-02-29T23:59:59-03:30',
      '2019-12-31T15:00:00.250Z',
    ),
  });

  it('restores any text and UTC offset', async () => {
    const property = fc.asyncProperty(fc.array(editsArbitrary), async (edits) => {
      const records = generateRecords(edits.length).map((record, index) => ({
        ...record,
        ...edits[index],
      }));
      const source = await createContextWithRecords(records);

      const imported = await importIntoEmptyLog(await exportCsvText(source));

      expect(imported).toEqual(await listAllRecords(source));
    });

    await fc.assert(property, { seed: 526, numRuns: 60 });
  });

  it('restores a log that spans several pages and chunks', async () => {
    const source = await createContextWithRecords(generateRecords(1_201));

    const imported = await importIntoEmptyLog(await exportCsvText(source));

    expect(imported).toEqual(await listAllRecords(source));
  });

  it('restores a file that Japanese Excel saved again', async () => {
    const source = await createContextWithRecords(generateRecords(20));
    const { data } = Papa.parse(await exportCsvText(source, 'ja'), { skipEmptyLines: true });
    const savedText = Papa.unparse(data).replace(/true|false/g, (value) => value.toUpperCase());

    const imported = await importIntoEmptyLog(encodeShiftJis(savedText));

    expect(imported).toEqual(await listAllRecords(source));
  });

  it('stays readable when a note has a control character', async () => {
    const source = await createContextWithRecords([buildBowlRecord({ note: '神\u0003豚' })]);

    const imported = await importIntoEmptyLog(await exportCsvText(source));

    expect(imported).toMatchObject([{ note: '神\uFFFD豚' }]);
  });
});
