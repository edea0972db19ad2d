import 'dayjs/locale/ja';

import type { Dayjs } from 'dayjs';

import type { Lineage, Shop } from '../domain/catalog';
import { parseLocalDateTime } from '../domain/dates';
import { roundToKilograms } from '../domain/noodleEstimate';
import type { Language } from './defineMessages';

const DATE_PATTERNS = {
  time: { en: 'HH:mm', ja: 'HH:mm' },
  weekday: { en: 'ddd', ja: 'ddd' },
  monthYear: { en: 'MMMM YYYY', ja: 'YYYY年M月' },
  monthDay: { en: 'MMM D', ja: 'M月D日' },
  weekdayMonthDay: { en: 'ddd, MMM D', ja: 'M月D日(ddd)' },
  longWeekdayMonthDay: { en: 'dddd, MMM D', ja: 'M月D日 dddd' },
  date: { en: 'MMM D, YYYY', ja: 'YYYY年M月D日' },
  dateTime: { en: 'ddd, MMM D, YYYY · HH:mm', ja: 'YYYY年M月D日(ddd) HH:mm' },
} satisfies Record<string, Record<Language, string>>;

export interface Formatters {
  /** Formats the calendar fields as written in an ISO 8601 text, whatever the phone's time zone. */
  formatDate: (value: string | Dayjs, style: keyof typeof DATE_PATTERNS) => string;
  formatInteger: (value: number) => string;
  formatKilograms: (grams: number) => string;
  getShopName: (shop: Shop) => string;
  getShopShortName: (shop: Shop) => string;
  getShopArea: (shop: Shop) => string;
  getLineageName: (lineage: Lineage) => string;
}

function createFormatters(language: Language): Formatters {
  const isJapanese = language === 'ja';
  const integerFormat = new Intl.NumberFormat(language);
  const decimalFormat = new Intl.NumberFormat(language, { minimumFractionDigits: 1 });
  return {
    formatDate(value, style) {
      const dateTime = typeof value === 'string' ? parseLocalDateTime(value) : value;
      return dateTime.locale(language).format(DATE_PATTERNS[style][language]);
    },
    formatInteger: (value) => integerFormat.format(value),
    formatKilograms: (grams) => `${decimalFormat.format(roundToKilograms(grams))} kg`,
    getShopName: (shop) => (isJapanese ? shop.name : shop.nameEn),
    getShopShortName: (shop) => (isJapanese ? shop.shortName : shop.shortNameEn),
    getShopArea: (shop) => (isJapanese ? shop.area : shop.areaEn),
    getLineageName: (lineage) => (isJapanese ? lineage.name : lineage.nameEn),
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters('en'),
  ja: createFormatters('ja'),
};
