import { defineMessages } from '../defineMessages';

export const csv = defineMessages({ en: {}, ja: {} });
