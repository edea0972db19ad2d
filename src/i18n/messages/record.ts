import { defineMessages } from '../defineMessages';

export const record = defineMessages({
  en: {
    edit: 'Edit',
    noPrice: 'Not entered',
    logAgain: 'Log again',
    shareSignboard: 'Share signboard',
    shareFailed: 'Couldn’t share the signboard. Try again.',
    deleteTitle: 'Delete this bowl?',
    deleteMessage:
      'The record and its photos will be removed from this phone. This can’t be undone.',
    deletePublishedMessage:
      'The record, its photos and its timeline post will be removed. This can’t be undone.',
    deleted: 'Bowl deleted',
    deleteFailed: 'Couldn’t delete the bowl. Nothing was changed.',
    missingTitle: 'This bowl was deleted',
    missingMessage: 'It is no longer in your log.',
    photo: 'Photo {{number}} of {{total}}',
    previousPhoto: 'Previous photo',
    nextPhoto: 'Next photo',
  },
  ja: {
    edit: '編集',
    noPrice: '未入力',
    logAgain: '同じ内容で記録',
    shareSignboard: '看板をシェア',
    shareFailed: '看板をシェアできませんでした。もう一度お試しください。',
    deleteTitle: 'この記録を削除しますか？',
    deleteMessage: '記録と写真がこの端末から削除されます。元には戻せません。',
    deletePublishedMessage: '記録と写真、タイムラインの投稿が削除されます。元には戻せません。',
    deleted: '記録を削除しました',
    deleteFailed: '削除できませんでした。記録はそのままです。',
    missingTitle: 'この記録は削除されました',
    missingMessage: '一覧に戻って、ほかの一杯をご覧ください。',
    photo: '写真 {{number}}/{{total}}',
    previousPhoto: '前の写真',
    nextPhoto: '次の写真',
  },
});
