import { defineMessages } from '../defineMessages';

export const settings = defineMessages({
  en: {
    transfer: {
      keepOpen: 'Keep the app open until this finishes.',
      stillRunning: 'Wait for this to finish.',
    },
  },
  ja: {
    transfer: {
      keepOpen: '終わるまでアプリを閉じないでください。',
      stillRunning: '終わるまでお待ちください。',
    },
  },
});
