import { defineMessages } from '../defineMessages';

export const lineage = defineMessages({ en: {}, ja: {} });
