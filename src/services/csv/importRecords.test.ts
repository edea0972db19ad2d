import { createFakeContext, type FakeContext } from '../../../dev/fakes/createFakeDependencies';
import { generateRecords } from '../../../dev/sampleData/generateRecords';
import { buildBowlRecord, buildPhoto } from '../../../dev/testing/builders';
import {
  JAPANESE_EXCEL_CSV,
  PARTLY_INVALID_CSV,
  SEMICOLON_CSV,
} from '../../../dev/testing/csvFiles';
import { importCsv } from '../../../dev/testing/csvTransfer';
import { listAllRecords, storeRecords } from '../../../dev/testing/storeRecords';
import { importRecords } from './importRecords';

let context: FakeContext;

beforeEach(async () => {
  context = await createFakeContext();
});

describe('a fan’s spreadsheet', () => {
  it('imports Shift_JIS with a title, empty rows and Japanese headers', async () => {
    await importCsv(context, JAPANESE_EXCEL_CSV);

    expect(await listAllRecords(context)).toMatchObject([
      {
        shopId: 'jiro-meguro',
        servedAt: '2024-05-10T12:00:00+09:00',
        priceYen: 600,
        callGarlic: 'none',
      },
      {
        shopId: 'jiro-mita',
        servedAt: '2024-05-03T11:40:00+09:00',
        priceYen: 1000,
        callGarlic: 'extraMore',
        note: '並び40分\n豚が良い',
      },
    ]);
  });

  it('keeps two bowls at one shop on one day', async () => {
    await importCsv(context, SEMICOLON_CSV);

    const records = await listAllRecords(context);
    expect(records.map(({ shopId, score }) => `${shopId} ${score}`).sort()).toEqual([
      'jiro-meguro 4',
      'jiro-meguro 5',
      'senrigan null',
    ]);
  });

  it('imports the valid row and accounts for each other row', async () => {
    expect(await importCsv(context, PARTLY_INVALID_CSV)).toMatchObject({
      newRecords: [{ shopId: 'jiro-kameido', score: 4 }],
      unknownShops: [{ name: '富士丸' }, { name: '大宮店' }],
      skippedCount: 2,
      rejectedRows: [
        { rowNumber: 4, code: 'dateAmbiguous' },
        { rowNumber: 5, code: 'ratingInvalid' },
      ],
    });
  });

  it('groups the spellings of an unknown name, most frequent first', async () => {
    const lines = ['来々軒', 'かんない', 'ｶﾝﾅｲ'].map((name) => `2024-05-03,${name}`);

    const { unknownShops } = await importCsv(context, ['Date,Shop', ...lines].join('\n'));

    expect(unknownShops).toMatchObject([
      { name: 'かんない', rowCount: 2 },
      { name: '来々軒', rowCount: 1 },
    ]);
  });

  it('imports the first of two rows with the same id', async () => {
    const { id } = buildBowlRecord();
    const text = `id,Date,Shop,Score\n${id},2024/5/3,Meguro,5\n${id},2024/5/4,Meguro,4`;

    expect((await importCsv(context, text)).newRecords).toMatchObject([{ id, score: 5 }]);
  });

  it('imports an unknown name at the shop that the user chose', async () => {
    const plan = await importCsv(
      context,
      PARTLY_INVALID_CSV,
      new Map([['富士丸', 'fujimaru-kamiya']]),
    );

    expect(plan.newRecords).toMatchObject([
      { shopId: 'jiro-kameido' },
      { shopId: 'fujimaru-kamiya' },
    ]);
  });

  it('uses servedAt for a missing updatedAt', async () => {
    await importCsv(context, 'Date,Shop\n2024/5/3,Meguro');

    expect(await listAllRecords(context)).toMatchObject([
      { updatedAt: '2024-05-03T03:00:00.000Z' },
    ]);
  });
});

describe('a repeated import', () => {
  it('adds nothing from the same file', async () => {
    await importCsv(context, SEMICOLON_CSV);

    expect(await importCsv(context, SEMICOLON_CSV)).toMatchObject({
      newRecords: [],
      presentCount: 3,
    });
  });

  it('derives the same id in every release', async () => {
    const { newRecords } = await importCsv(context, 'Date,Shop\n2024/5/3,Meguro');

    expect(newRecords).toMatchObject([{ id: 'ce476c54-6dd7-59fd-bf8d-29e4b5c671a7' }]);
  });

  it('adds only the corrected one of two bowls on one day', async () => {
    await importCsv(context, 'Date,Shop,Score\n2024/5/3,Meguro,55\n2024/5/3,Meguro,4');

    const plan = await importCsv(context, 'Date,Shop,Score\n2024/5/3,Meguro,5\n2024/5/3,Meguro,4');

    expect(plan.newRecords).toMatchObject([{ score: 5 }]);
  });

  it('adds only the skipped one of two bowls on one day once its shop is chosen', async () => {
    const text = 'Date,Shop,Score\n2024/5/3,目黒,5\n2024/5/3,目黒店,4';
    await importCsv(context, text);

    const plan = await importCsv(context, text, new Map([['目黒', 'jiro-meguro']]));

    expect(plan.newRecords).toMatchObject([{ score: 5 }]);
  });

  it('keeps two bowls on one day whose unknown names are chosen in separate imports', async () => {
    const text = 'Date,Shop,Score\n2024/5/3,目黒,5\n2024/5/3,メグジ,4';
    await importCsv(context, text, new Map([['メグジ', 'jiro-meguro']]));

    const plan = await importCsv(context, text, new Map([['目黒', 'jiro-meguro']]));

    expect(plan.newRecords).toMatchObject([{ score: 5 }]);
  });

  it('does not derive an id that another row of the file has', async () => {
    const { newRecords } = await importCsv(context, 'Date,Shop\n2024/5/3,Meguro');
    const text = `Date,Shop,Score,id\n2024/5/3,Meguro,5,\n2024/5/3,Meguro,,${newRecords[0]!.id}`;

    expect(await importCsv(context, text)).toMatchObject({
      newRecords: [{ score: 5 }],
      presentCount: 1,
    });
  });
});

describe('a row that was imported at a chosen shop', () => {
  const text = 'Date,Shop\n2024/5/3,富士丸';

  beforeEach(() => importCsv(context, text, new Map([['富士丸', 'fujimaru-kamiya']])));

  it('needs no choice in the next import', async () => {
    expect(await importCsv(context, text)).toMatchObject({ presentCount: 1, unknownShops: [] });
  });

  it('is not added again when another shop is chosen', async () => {
    const plan = await importCsv(context, text, new Map([['富士丸', 'senrigan']]));

    expect(plan.newRecords).toEqual([]);
  });

  it('is not added again when the file names the shop in full', async () => {
    const plan = await importCsv(context, text.replace('富士丸', 'Fujimaru Kamiya'));

    expect(plan).toMatchObject({ newRecords: [], presentCount: 1 });
  });
});

describe('the existing log', () => {
  it('matches one row without an id to a logged bowl of the same shop and minute', async () => {
    await storeRecords(context, [buildBowlRecord({ servedAt: '2024-05-06T11:40:27+09:00' })]);

    const plan = await importCsv(context, `Date,Shop\n${'2024/5/6 11:40,三田本店\n'.repeat(2)}`);

    expect(plan).toMatchObject({ newRecords: [{ shopId: 'jiro-mita' }], presentCount: 1 });
  });

  it('is never overwritten', async () => {
    const record = buildBowlRecord({ score: 5, photos: [buildPhoto()] });
    await storeRecords(context, [record]);

    await importRecords(context, [{ ...record, score: 1, photos: [] }]);

    expect(await listAllRecords(context)).toEqual([record]);
  });

  it('gains no published record', async () => {
    await importCsv(context, 'Date,Shop,publishState,remotePostId\n2024/5/3,Meguro,pending,abc');

    expect(await listAllRecords(context)).toMatchObject([
      { publishState: 'local', remotePostId: null },
    ]);
  });

  it('is unchanged when a later batch fails', async () => {
    const records = [...generateRecords(300), buildBowlRecord({ priceYen: -1 })];

    await expect(importRecords(context, records)).rejects.toThrow('CHECK constraint failed');

    expect(await listAllRecords(context)).toEqual([]);
  });
});
