import { defineMessages } from '../defineMessages';

export const backupErrors = defineMessages({
  en: {
    unreadable: {
      title: 'Couldn’t open the file',
      message:
        'Check that it has finished downloading and that this phone has enough free space for a copy.',
    },
    foreign: {
      title: 'This isn’t a backup',
      message:
        'Choose a ZIP file made by this app. Its name starts with “ramen-check-log”. For a CSV file, use the import in Settings.',
    },
    damaged: {
      title: 'This file is damaged',
      message:
        'It’s incomplete or was changed after it was made. Download or send it again, or choose another backup.',
    },
    unsafePath: {
      title: 'This file isn’t safe',
      message:
        'It names a file outside the backup, which this app never does. Choose a backup that you made yourself.',
    },
    newerVersion: {
      title: 'Update the app first',
      message: 'A newer version of the app made this backup. Update, then choose the file again.',
    },
    unknownShop: {
      title: 'Update the app first',
      message:
        'This backup has a bowl from a shop that this version doesn’t list yet. Update, then choose the file again.',
    },
    insufficientSpace: {
      title: 'Not enough free space',
      message: 'Free up at least {{size}} on this phone, then try again.',
    },
    unexpected: {
      title: 'Couldn’t finish',
      message: 'The phone couldn’t read or write the data. Check its free space, then try again.',
    },
  },
  ja: {
    unreadable: {
      title: 'ファイルを開けません',
      message: 'ダウンロードが終わっているか、コピーできるだけの空き容量があるかをご確認ください。',
    },
    foreign: {
      title: '別の種類のファイルです',
      message:
        'このアプリで作成した、名前が「ramen-check-log」で始まるZIPファイルを選んでください。CSVは設定から取り込めます。',
    },
    damaged: {
      title: 'ファイルが壊れています',
      message:
        '途中で切れているか、作成後に変更されています。もう一度ダウンロードや転送をするか、別のバックアップを選んでください。',
    },
    unsafePath: {
      title: '安全でないファイルです',
      message:
        'バックアップの外を指すファイル名が含まれています。ご自身で作成したバックアップを選んでください。',
    },
    newerVersion: {
      title: 'アプリの更新が必要です',
      message:
        '新しいバージョンで作成されたバックアップです。アプリを更新してから、もう一度選んでください。',
    },
    unknownShop: {
      title: 'アプリの更新が必要です',
      message:
        'このバージョンにまだ載っていない店舗の記録が含まれています。アプリを更新してから、もう一度選んでください。',
    },
    insufficientSpace: {
      title: '空き容量が足りません',
      message: '端末の空き容量をあと{{size}}以上増やしてから、もう一度お試しください。',
    },
    unexpected: {
      title: '完了できませんでした',
      message: 'データの読み書きに失敗しました。空き容量を確認して、もう一度お試しください。',
    },
  },
});
