import { defineMessages } from '../defineMessages';
import { validation } from './validation';

export const csvErrors = defineMessages({
  en: {
    title: 'Couldn’t read this file',
    file: {
      tooLarge: 'The file is larger than {{maxMegabytes}} MB. Split it into smaller files.',
      tooManyRows:
        'The file has more than {{maxRowCount, number}} rows. Split it into smaller files.',
      notText:
        'This isn’t a CSV file, or its text encoding isn’t supported. Save it from your spreadsheet app as “CSV UTF-8”.',
      empty: 'The file is empty.',
      headerMissing:
        'No header row names both a date and a shop. Add one like the example below, and save the sheet as “CSV UTF-8”.',
      quoteMalformed:
        'Row {{rowNumber}} has an unmatched quotation mark ("). Remove it, or save the file from a spreadsheet app.',
      unexpected: 'The file couldn’t be opened. Save a copy on this phone and try again.',
    },
    row: {
      ...validation.en,
      cellsMisaligned:
        'The cells don’t line up with the header. Look for a missing cell or an unquoted comma.',
      dateMissing: 'The date is empty.',
      dateInvalid: 'This isn’t a valid date. Write it like 2024-05-03.',
      dateAmbiguous:
        'The day and month could be swapped, or the year is unclear. Write it like 2024-05-03.',
      dateSerial: 'This is a spreadsheet’s day number. Format the column as a date.',
      yearMissing: 'The year is missing. Format the column like 2024-05-03.',
      timeInvalid: 'This isn’t a valid time. Write it like 11:40.',
      shopMissing: 'The shop’s name is missing.',
      shopConflict: 'The name and the shopId are different shops. Clear the wrong one.',
      idRepeated: 'An earlier row has the same id. Clear it if this is another bowl.',
      ratingInvalid: 'Use a whole number from 1 to 5, or leave it empty.',
      choiceInvalid: 'Use one of these:\n{{choices}}',
    },
  },
  ja: {
    title: '読み込めませんでした',
    file: {
      tooLarge: 'ファイルが{{maxMegabytes}} MBを超えています。分割してください。',
      tooManyRows: 'ファイルが{{maxRowCount, number}}行を超えています。分割してください。',
      notText:
        'CSV形式ではないか、対応していない文字コードです。表計算ソフトから「CSV UTF-8」で保存し直してください。',
      empty: 'ファイルが空です。',
      headerMissing:
        '日付と店舗の見出しが見つかりません。例のように見出しを付け、「CSV UTF-8」で保存してください。',
      quoteMalformed:
        '{{rowNumber}}行目の引用符（"）が正しく閉じられていません。削除するか、表計算ソフトで保存し直してください。',
      unexpected: 'ファイルを開けませんでした。この端末に保存してから、もう一度お試しください。',
    },
    row: {
      ...validation.ja,
      cellsMisaligned: '見出しと列がずれています。セルの不足や余分なカンマをご確認ください。',
      dateMissing: '日付が空欄です。',
      dateInvalid: '日付を読み取れません。2024/5/3 の形で入力してください。',
      dateAmbiguous: '年・月・日の順序を特定できません。2024/5/3 の形で入力してください。',
      dateSerial: '日付がシリアル値になっています。列の表示形式を日付にしてください。',
      yearMissing: '年がありません。列の表示形式を 2024/5/3 の形にしてください。',
      timeInvalid: '時刻を読み取れません。11:40 の形で入力してください。',
      shopMissing: '店名を入力してください。',
      shopConflict: '店名とshopIdが別の店舗です。誤っている方を空欄にしてください。',
      idRepeated: '前の行とidが同じです。別の一杯ならidを空欄にしてください。',
      ratingInvalid: '1〜5の整数にするか、空欄にしてください。',
      choiceInvalid: '次のいずれかにしてください。\n{{choices}}',
    },
  },
});
