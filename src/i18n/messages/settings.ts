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
      keepOpen: '終わるまでアプリを閉じないでください。',
      stillRunning: '終わるまでお待ちください。',
    },
  },
});
