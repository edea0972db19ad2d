import Encoding from 'encoding-japanese';

export function encodeShiftJis(text: string) {
  const codes = Encoding.stringToCode(text);
  return Uint8Array.from(Encoding.convert(codes, { from: 'UNICODE', to: 'SJIS' }));
}

/** As Japanese Excel saves a sheet that has a title, empty rows and a two-line note. */
export const JAPANESE_EXCEL_CSV = encodeShiftJis(
  [
    '食べ歩きノート,,,,,',
    ',,,,,',
    '店名,日付,ニンニク,メニュー,価格,メモ',
    'ラーメン二郎　三田本店,2024/5/3 11:40,マシマシ,ぶたラーメン,"1,000","並び40分\n豚が良い"',
    ',,,,,',
    '目黒店,2024年5月10日,なし,小ラーメン,６００円,',
    '',
  ].join('\r\n'),
);

/** Two bowls at one shop on one day, and an unrated one. */
export const SEMICOLON_CSV = [
  'shop; DATE ;Garlic;SCORE;Menu',
  'RAMEN JIRO MEGURO;2024-05-03;extra more;5;Large',
  'ramen jiro Meguro;2024-05-03;More;4;Large',
  'Senrigan;2024-06-01 18:05;;;',
].join('\n');

/** One valid row, unknown shops in rows 3 and 6, and invalid values in rows 4 and 5. */
export const PARTLY_INVALID_CSV = [
  '\uFEFFshopName,score,servedAt,Queue',
  '亀戸店,4,2024-05-03T11:40:00+09:00,25',
  '富士丸,5,2024-05-11,',
  '亀戸店,3,6/5/2024,',
  '亀戸店,7,2024-05-18,',
  '大宮店,2,2024-05-25,',
].join('\r\n');
