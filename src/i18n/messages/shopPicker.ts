import { defineMessages } from '../defineMessages';

export const shopPicker = defineMessages({ en: {}, ja: {} });
