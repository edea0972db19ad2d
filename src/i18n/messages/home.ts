import { defineMessages } from '../defineMessages';

export const home = defineMessages({
  en: {
    title: 'My bowls',
    logBowl: 'Log a bowl',
    emptyTitle: 'No bowls yet',
    emptyMessage: 'Pick a shop and tap in your call. Your first signboard is seconds away.',
    summary: { bowls_one: 'Bowl', bowls_other: 'Bowls', estimated: 'Estimated' },
    usualOrder: 'The usual',
    logAtShop: 'Log a bowl at {{shopName}}',
    search: 'Search bowls',
    searchPlaceholder: 'Shop, menu or note',
    noMatchesTitle: 'No matching bowls',
    noMatchesMessage: 'Try a shop, an area, a menu name or a word from a note.',
  },
  ja: {
    title: 'わたしの記録',
    logBowl: '一杯を記録',
    emptyTitle: 'まだ記録がありません',
    emptyMessage: '店舗とコールを選ぶだけで、最初の看板ができあがります。',
    summary: { bowls_other: '杯', estimated: '推定麺量' },
    usualOrder: 'いつもの一杯',
    logAtShop: '{{shopName}}で記録',
    search: '記録を検索',
    searchPlaceholder: '店舗・メニュー・メモ',
    noMatchesTitle: '見つかりませんでした',
    noMatchesMessage: '店名、エリア、メニュー名、メモの言葉で探せます。',
  },
});
