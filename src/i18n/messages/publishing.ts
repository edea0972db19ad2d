import { defineMessages } from '../defineMessages';

export const publishing = defineMessages({
  en: { toggle: 'Publish to timeline' },
  ja: { toggle: 'タイムラインに公開' },
});
