import { bowl } from '../../i18n/messages/bowl';
import { OPTIONAL_FIELDS } from './columns';
import { ContentCollector } from './contentCollector';
import { parseHeader } from './parseHeader';

const ID = '3f2b8c1e-7a54-4d09-b6e3-91c0d4a7f825';

/** Each line is split at every comma. The first line is the header. */
function collectLines(...lines: string[]) {
  const [names, ...rows] = lines.map((line) => line.split(','));
  const collector = new ContentCollector(parseHeader(names!)!, 'Ramen');
  rows.forEach((cells, index) => collector.addRow({ rowNumber: index + 2, cells }));
  return collector.getContents();
}

function collectCell(header: string, text: string) {
  return collectLines(`Date,Shop,${header}`, `2024-05-03,Meguro,${text}`);
}

describe('headers', () => {
  it.each(['en', 'ja'] as const)('recognizes every label of the %s interface', (language) => {
    const fields = ['shopId', 'servedAt', ...OPTIONAL_FIELDS] as const;

    const header = parseHeader(fields.map((field) => bowl[language].fields[field]));

    expect(Object.keys(header!.columnIndexes)).toEqual([
      'shopName',
      'servedAt',
      ...OPTIONAL_FIELDS,
    ]);
  });

  it.each(['Queue', 'Price (USD)', 'Score (1-10)', 'Shop'])(
    'reports the extra column %s as ignored',
    (header) => {
      expect(collectCell(header, '4').ignoredColumns).toEqual([header]);
    },
  );

  it('names an ignored column without a header by its letter', () => {
    expect(collectCell('', 'rainy').ignoredColumns).toEqual(['C']);
  });

  it('follows a later header with another column order', () => {
    const { bowlRows, rejectedRows } = collectLines(
      'Date,Shop,Pork,Score',
      'Date,Shop,Score,Pork',
      '2024-05-03,Meguro,5,2',
    );

    expect(bowlRows).toMatchObject([{ content: { score: 5, pork: 2 } }]);
    expect(rejectedRows).toEqual([]);
  });
});

describe('values', () => {
  it.each([
    ['ＧＡＲＬＩＣ', 'EXTRA MORE', { callGarlic: 'extraMore' }],
    ['にんにく', 'ﾆﾝﾆｸﾏｼ', { callGarlic: 'more' }],
    ['野菜', '○', { callVeg: 'normal' }],
    ['noodle_amount', '少なめ', { noodleAmount: 'less' }],
    ['firm', 'TRUE', { firm: true }],
    ['完飲', '完飲', { finishedSoup: true }],
    ['値段（円）', '\\950', { priceYen: 950 }],
    ['豚', '神豚', { pork: 5 }],
    ['Emulsification', 'non-emulsified', { emulsion: 1 }],
    ['ブレ', '上ブレ', { variance: 'above' }],
    ['評価', '★★★☆☆', { score: 3 }],
    ['Score', '⭐️⭐️', { score: 2 }],
    ['Score', '4.0', { score: 4 }],
    ['Score', '4/5', { score: 4 }],
    ['Score', '-', { score: null }],
    ['着丼', '11:40', { servedAt: '2024-05-03T11:40:00+09:00' }],
    ['Note', "'tis good", { note: "'tis good" }],
  ])('reads %s %s', (header, text, expected) => {
    expect(collectCell(header, text).bowlRows).toMatchObject([{ content: expected }]);
  });

  it.each([
    ['Score', '3.5', 'ratingInvalid'],
    ['Score', '4/10', 'ratingInvalid'],
    ['Pork', '-1', 'ratingInvalid'],
    ['Garlic', '少なめ', 'choiceInvalid'],
    ['Firm', 'maybe', 'choiceInvalid'],
    ['Price', '1.000', 'priceInvalid'],
    ['Price', '100000', 'priceInvalid'],
    ['Menu', 'x'.repeat(41), 'menuNameTooLong'],
    ['Time', 'lunch', 'timeInvalid'],
    ['updatedAt', 'yesterday', 'dateInvalid'],
  ])('rejects %s %s and names the cell', (header, text, code) => {
    expect(collectCell(header, text).rejectedRows).toMatchObject([
      { code, cell: { header, text } },
    ]);
  });
});

describe('rows', () => {
  it.each([
    ['no date', ['Date,Shop', ',Meguro'], 'dateMissing'],
    ['a future date', ['Date,Shop', '2999-01-01,Meguro'], 'servedAtInFuture'],
    [
      'an unquoted comma in a note',
      ['Date,Shop,Note', '2024-05-03,Meguro,hot,salty'],
      'cellsMisaligned',
    ],
    [
      'an unquoted comma in a price',
      ['Date,Shop,Price,Note', '2024-05-03,Meguro,1,000'],
      'cellsMisaligned',
    ],
    [
      'an id and truncated cells',
      ['id,Date,Shop,note,updatedAt', `${ID},2024-05-03,Meguro,go`],
      'cellsMisaligned',
    ],
    [
      'a copied id',
      ['id,Date,Shop', `${ID},2024-05-03,Meguro`, `${ID},2024-05-04,Meguro`],
      'idRepeated',
    ],
  ])('rejects a row with %s', (_description, lines, code) => {
    expect(collectLines(...lines).rejectedRows).toMatchObject([{ code }]);
  });

  it('does not use a fan’s own numbering as the id', () => {
    expect(collectCell('ID', '1').bowlRows).toMatchObject([{ id: null }]);
  });

  it.each(['??40?', 'it痴 good'])('reports the note %s as corrupted by its encoding', (note) => {
    expect(collectCell('Note', note).corruptedText).toBe(note);
  });

  it.each(['Best pork ever?', '麺300g完食した'])('does not report the note %s', (note) => {
    expect(collectCell('Note', note).corruptedText).toBeUndefined();
  });
});
