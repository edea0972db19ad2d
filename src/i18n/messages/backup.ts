import { defineMessages } from '../defineMessages';
import { backupErrors } from './backupErrors';
import { restore } from './restore';

export const backup = defineMessages({
  en: {
    title: 'Back up',
    neverCreated: 'No backup yet',
    lastCreated: 'Last file created {{date}}',
    contents: 'In this backup',
    bowls: 'Bowls',
    photos: 'Photos',
    missingPhotos_one:
      '{{count, number}} photo couldn’t be found and isn’t in this backup. Its bowl is included.',
    missingPhotos_other:
      '{{count, number}} photos couldn’t be found and aren’t in this backup. Every bowl is included.',
    empty: {
      title: 'Nothing to back up yet',
      message: 'Once you log a bowl, you can save it here with its photos.',
    },
    introduction: {
      title: 'Every bowl in one file',
      message: 'Keep a copy of your bowls and photos somewhere safe, or take them to a new phone.',
      contents: 'On this phone',
      unencrypted: 'The file has no password. Anyone who has it can see your notes and photos.',
      timelineExcluded:
        'Your nickname and public posts aren’t included. Only this phone can remove its posts.',
    },
    create: 'Create backup',
    creating: 'Creating your backup',
    fileSize: 'ZIP file · {{size}}',
    ready: {
      title: 'Your file is ready',
      message:
        'One step left: save it to a cloud drive or a computer. The app doesn’t keep a copy.',
      action: 'Save or send file',
    },
    shared: {
      title: 'Check that it arrived',
      message:
        'The app can’t tell whether the file was saved. Find it where you sent it before you delete the app or change phones.',
      action: 'Save or send again',
    },
    shareFailed: 'Couldn’t share the file. Try again, or go back and create a new backup.',
    restore: restore.en,
    errors: backupErrors.en,
  },
  ja: {
    title: 'バックアップ',
    neverCreated: 'まだ作成していません',
    lastCreated: '前回の作成：{{date}}',
    contents: 'バックアップの内容',
    bowls: '記録',
    photos: '写真',
    missingPhotos_other:
      '写真{{count, number}}枚は見つからず、含まれていません。記録はすべて入っています。',
    empty: {
      title: 'まだ記録がありません',
      message: '一杯を記録すると、写真と一緒にここから保存できます。',
    },
    introduction: {
      title: '記録をまるごと保存',
      message: '記録と写真をひとつのファイルにまとめます。もしもの備えや機種変更にどうぞ。',
      contents: 'この端末のデータ',
      unencrypted: 'パスワードはかかりません。ファイルを持つ人はメモや写真を見られます。',
      timelineExcluded: 'ニックネームと投稿は含みません。投稿はこの端末からのみ削除できます。',
    },
    create: 'バックアップを作成',
    creating: 'バックアップを作成中',
    fileSize: 'ZIPファイル・{{size}}',
    ready: {
      title: 'ファイルができました',
      message:
        '最後に、クラウドやパソコンなどアプリの外へ保存してください。アプリの中には残りません。',
      action: 'ファイルを保存・送信',
    },
    shared: {
      title: '保存先をご確認ください',
      message:
        '保存できたかどうかは、アプリからはわかりません。アプリの削除や機種変更の前に、保存先にファイルがあるか確かめてください。',
      action: 'もう一度保存・送信',
    },
    shareFailed: 'ファイルを共有できませんでした。もう一度試すか、戻って作成し直してください。',
    restore: restore.ja,
    errors: backupErrors.ja,
  },
});
