import { defineMessages } from '../defineMessages';

export const shop = defineMessages({ en: {}, ja: {} });
