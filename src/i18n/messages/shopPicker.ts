import { defineMessages } from '../defineMessages';
import { bowl } from './bowl';

export const shopPicker = defineMessages({
  en: {
    title: 'Choose a shop',
    search: 'Search shops',
    searchPlaceholder: 'Name or area',
    nearMe: 'Near me',
    locating: 'Finding your location…',
    sections: {
      ...bowl.en.shopKind,
      recent: 'Recent',
      nearest: 'Nearest first',
      matches: 'Results',
    },
    shopCount_one: '{{count}} shop',
    shopCount_other: '{{count}} shops',
    distance: '{{kilometers, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} km',
    noMatchesTitle: 'No matching shops',
    noMatchesMessage: 'Try part of the name, a city or a prefecture, in Japanese or English.',
  },
  ja: {
    title: '店舗を選ぶ',
    search: '店舗を検索',
    searchPlaceholder: '店名・エリア',
    nearMe: '近い順',
    locating: '現在地を取得しています…',
    sections: {
      ...bowl.ja.shopKind,
      recent: '最近行った店',
      nearest: '現在地から近い順',
      matches: '検索結果',
    },
    shopCount_other: '{{count}}店',
    distance: '{{kilometers, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} km',
    noMatchesTitle: '店舗が見つかりません',
    noMatchesMessage: '店名の一部や市区町村、都道府県でも探せます。',
  },
});
