import { defineMessages } from '../defineMessages';

export const restore = defineMessages({
  en: {
    title: 'Restore',
    introduction: {
      title: 'Bring your bowls back',
      message:
        'Choose the ZIP file that you saved from Back up. You’ll see what’s in it before anything changes.',
      adds: 'Bowls and photos that this phone doesn’t have are added.',
      keepsLater: 'If a bowl is in both, the version edited last is kept.',
      neverDeletes: 'No bowl is deleted, and nothing is published.',
    },
    choose: 'Choose backup file',
    checking: 'Checking the backup',
    preview: {
      title: 'Ready to restore',
      message: 'Backup from {{date}} at {{time}}',
      changes: 'What will change',
    },
    upToDate: {
      title: 'Nothing to restore',
      message: 'This phone already has every bowl in the backup from {{date}} at {{time}}.',
    },
    plan: {
      added: 'New bowls',
      updated: 'Updated bowls',
      unchanged: 'Unchanged bowls',
      addedPhotos: 'New photos',
    },
    confirm: 'Restore backup',
    restoring: 'Restoring your bowls',
    resultTitle: 'Your bowls are back',
  },
  ja: {
    title: '復元',
    introduction: {
      title: '記録と写真を戻す',
      message:
        '「バックアップ」で保存したZIPファイルを選んでください。復元の前に内容を確認できます。',
      adds: 'この端末にない記録と写真を追加します。',
      keepsLater: '両方にある記録は、あとで編集したほうを残します。',
      neverDeletes: '記録の削除や公開はしません。',
    },
    choose: 'ファイルを選ぶ',
    checking: 'バックアップを確認中',
    preview: {
      title: '復元する内容の確認',
      message: '{{date}} {{time}}のバックアップ',
      changes: '復元すると',
    },
    upToDate: {
      title: '復元は必要ありません',
      message: '{{date}} {{time}}のバックアップにある記録は、すべてこの端末にあります。',
    },
    plan: {
      added: '記録の追加',
      updated: '記録の更新',
      unchanged: '変更なし',
      addedPhotos: '写真の追加',
    },
    confirm: '復元する',
    restoring: '記録を復元中',
    resultTitle: '復元しました',
  },
});
