import { MAX_NICKNAME_LENGTH } from '../../domain/nickname';
import { defineMessages } from '../defineMessages';

export const publishing = defineMessages({
  en: {
    toggle: 'Publish to timeline',
    publish: 'Publish',
    unpublish: 'Unpublish',
    todayOnlyHint: 'Today’s bowls only',
    todayOnly: 'Only today’s bowls (Japan time) can be published.',
    changeFailed: 'Couldn’t save the change. Try again.',
    states: { pending: 'Pending', published: 'Published', failed: 'Publishing failed' },
    pendingMessage:
      'Saved on this phone. It goes to the timeline as soon as there is a connection.',
    publishedMessage: 'This bowl is on today’s timeline. Your note and score stay private.',
    publishedEarlierMessage: 'Its day on the timeline is over. Unpublish to erase the post too.',
    dailyLimitTitle: 'Daily limit reached',
    failures: {
      attemptsExhausted:
        'The timeline didn’t get all of this post. Your bowl is safe on this phone.',
      dailyLimit: 'You can publish 30 bowls a day. Your bowl is safe on this phone.',
      nicknameRefused: 'The timeline doesn’t accept your nickname. Choose another one.',
      banned: 'Posting from this phone was suspended for breaking the timeline rules.',
    },
    removalTitle: 'Waiting to remove from the timeline',
    removalMessage: 'Others may still see what you withdrew until this phone is back online.',
    nickname: {
      label: 'Nickname',
      change: 'Change nickname',
      message: 'Shown on today’s posts and on the ones you publish later.',
      placeholder: 'Not your real name',
      save: 'Save',
      saved: 'Nickname saved',
      errors: {
        required: 'Enter a nickname.',
        tooLong: `Keep it to ${MAX_NICKNAME_LENGTH} characters or fewer.`,
        forbiddenCharacter: 'Remove line breaks and invisible control characters.',
      },
    },
    firstPublish: { title: 'Join the timeline', confirm: 'Agree', cancel: 'Not now' },
    visibility: {
      title: 'What becomes public',
      public: 'Your nickname, the shop, time, call, noodle amount and first photo.',
      private: 'Your notes, scores, prices and GPS position stay on this phone.',
    },
    rules: {
      title: 'Timeline rules',
      ownBowls: 'Post your own bowls and photos, without other people in them.',
      noAbuse: 'No abuse, obscene content or advertising.',
      enforcement: 'We remove posts that break the rules and ban their authors.',
    },
  },
  ja: {
    toggle: 'タイムラインに公開',
    publish: '公開する',
    unpublish: '非公開にする',
    todayOnlyHint: '今日の一杯のみ',
    todayOnly: '公開できるのは今日（日本時間）の一杯だけです。',
    changeFailed: '変更を保存できませんでした。もう一度お試しください。',
    states: { pending: '送信待ち', published: '公開済み', failed: '公開に失敗しました' },
    pendingMessage: '記録は保存済みです。つながり次第、タイムラインに送信します。',
    publishedMessage: '今日のタイムラインに載っています。メモと評価は公開されません。',
    publishedEarlierMessage: '掲載は終了しました。非公開にすると投稿データも消去されます。',
    dailyLimitTitle: '本日の投稿上限に達しました',
    failures: {
      attemptsExhausted: '投稿を最後まで送信できませんでした。記録は端末に保存されています。',
      dailyLimit: '公開できるのは1日30杯までです。記録は端末に保存されています。',
      nicknameRefused: 'このニックネームは使えません。別のものに変更してください。',
      banned: 'ルール違反のため、この端末からの投稿は停止されています。',
    },
    removalTitle: 'タイムラインからの削除待ち',
    removalMessage: '接続が戻るまで、取り下げた投稿がほかの人に見えることがあります。',
    nickname: {
      label: 'ニックネーム',
      change: 'ニックネームを変更',
      message: '今日の投稿と、これからの投稿に表示されます。',
      placeholder: '本名は避けましょう',
      save: '保存',
      saved: 'ニックネームを保存しました',
      errors: {
        required: 'ニックネームを入力してください。',
        tooLong: `${MAX_NICKNAME_LENGTH}文字以内にしてください。`,
        forbiddenCharacter: '改行や制御文字は使えません。',
      },
    },
    firstPublish: { title: 'タイムラインに参加', confirm: '同意する', cancel: 'あとで' },
    visibility: {
      title: '公開される内容',
      public: 'ニックネーム、店舗、時刻、コール、麺量、1枚目の写真。',
      private: 'メモ、評価、価格、位置情報は公開されません。',
    },
    rules: {
      title: 'タイムラインのルール',
      ownBowls: '投稿は自分で撮った自分の一杯だけ。人の写り込みは避けてください。',
      noAbuse: '誹謗中傷、わいせつな内容、宣伝は禁止です。',
      enforcement: '違反した投稿は削除し、投稿者の利用を停止します。',
    },
  },
});
