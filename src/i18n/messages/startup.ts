import { defineMessages } from '../defineMessages';

export const startup = defineMessages({
  en: {
    databaseTooNew: {
      title: 'Update the app to open your log',
      message: 'A newer version of Ramen Check Log saved your bowls. They are untouched.',
    },
    databaseUnavailable: {
      title: 'Couldn’t open your log',
      message:
        'Nothing was deleted. Free up some storage and try again. Don’t reinstall the app: that would erase your bowls.',
    },
    unexpectedError: {
      title: 'Something went wrong',
      message: 'Your saved bowls are safe. Try again.',
    },
  },
  ja: {
    databaseTooNew: {
      title: 'アプリを更新してください',
      message: '記録は新しいバージョンのアプリで保存されています。データはそのまま残っています。',
    },
    databaseUnavailable: {
      title: '記録を開けませんでした',
      message:
        'データは削除されていません。空き容量を確保して、もう一度お試しください。再インストールすると記録が消えるのでご注意ください。',
    },
    unexpectedError: {
      title: '問題が発生しました',
      message: '保存済みの記録は無事です。もう一度お試しください。',
    },
  },
});
