import { defineMessages } from '../defineMessages';

export const timeline = defineMessages({ en: {}, ja: {} });
