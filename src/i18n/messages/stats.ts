import { defineMessages } from '../defineMessages';

export const stats = defineMessages({ en: {}, ja: {} });
