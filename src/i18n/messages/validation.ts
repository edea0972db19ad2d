import { MAX_FUTURE_MINUTES, MAX_MENU_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/bowlRecord';
import { defineMessages } from '../defineMessages';

/** Keyed by the messages of `bowlContentSchema` and `bowlFormSchema`. */
export const validation = defineMessages({
  en: {
    shopRequired: 'Choose a shop.',
    servedAtInFuture: `The time can’t be more than ${MAX_FUTURE_MINUTES} minutes in the future.`,
    menuNameRequired: 'Enter the menu name.',
    menuNameTooLong: `Keep the menu name to ${MAX_MENU_NAME_LENGTH} characters or fewer.`,
    priceInvalid: 'Enter a whole number from 0 to 99,999.',
    noteTooLong: `Keep the note to ${MAX_NOTE_LENGTH} characters or fewer.`,
  },
  ja: {
    shopRequired: '店舗を選んでください。',
    servedAtInFuture: `${MAX_FUTURE_MINUTES}分より先の時刻は指定できません。`,
    menuNameRequired: 'メニュー名を入力してください。',
    menuNameTooLong: `メニュー名は${MAX_MENU_NAME_LENGTH}文字以内にしてください。`,
    priceInvalid: '0〜99,999の整数で入力してください。',
    noteTooLong: `メモは${MAX_NOTE_LENGTH}文字以内にしてください。`,
  },
});
