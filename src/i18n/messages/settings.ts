import { defineMessages } from '../defineMessages';

export const settings = defineMessages({
  en: {
    data: {
      title: 'Your data',
      restoreDetail: 'Bowls and photos from a backup file',
      warningTitle: 'Your bowls are only on this phone',
      warningMessage:
        'Deleting or reinstalling the app erases them. Export a CSV now and then, and back up to keep your photos too.',
    },
    transfer: {
      keepOpen: 'Keep the app open until this finishes.',
      stillRunning: 'Wait for this to finish.',
      chooseOtherFile: 'Choose another file',
      nothingChanged: 'Nothing changed. Your bowls and photos are as they were.',
      logUpdated: 'Your map, lineage and stats are up to date. Nothing was published.',
      openHome: 'See my bowls',
    },
  },
  ja: {
    data: {
      title: 'データ',
      restoreDetail: 'バックアップから記録と写真を戻す',
      warningTitle: '記録はこの端末だけにあります',
      warningMessage:
        'アプリを削除・再インストールすると消えます。ときどきCSVを書き出し、写真も残すならバックアップを作成してください。',
    },
    transfer: {
      keepOpen: 'アプリを閉じずにお待ちください。',
      stillRunning: '終わるまでお待ちください。',
      chooseOtherFile: '別のファイルを選ぶ',
      nothingChanged: '記録と写真はそのままです。',
      logUpdated: 'マップ・系譜・統計にも反映しました。タイムラインには公開されません。',
      openHome: '記録を見る',
    },
  },
});
