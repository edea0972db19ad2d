import { defineMessages } from '../defineMessages';

export const map = defineMessages({
  en: {
    listTitle: 'Shops',
    viewMode: { label: 'View', map: 'Map', list: 'List' },
    visited: 'Visited',
    notVisited: 'Not visited',
    progress: '{{visitedCount}} of {{shopCount}} visited',
    clusterLabel: '{{shopCount}} shops, {{visitedCount}} visited. Zoom in',
    locate: 'Show my location',
    locationDeniedTitle: 'Allow location access',
    showOnMap: 'Show {{shopName}} on the map',
    noMatchesTitle: 'No matching shops',
    noMatchesMessage: 'Try fewer filters or a wider search.',
    showAllShops: 'Show all shops',
    legend: {
      title: 'Legend',
      cluster: 'Several shops',
      lineages: 'Shops visited by lineage',
    },
  },
  ja: {
    listTitle: '店舗一覧',
    viewMode: { label: '表示', map: 'マップ', list: 'リスト' },
    visited: '訪問済み',
    notVisited: '未訪問',
    progress: '{{shopCount}}店中{{visitedCount}}店を訪問',
    clusterLabel: '{{shopCount}}店、うち{{visitedCount}}店を訪問済み。拡大する',
    locate: '現在地を表示',
    locationDeniedTitle: '位置情報の許可が必要です',
    showOnMap: '{{shopName}}をマップで見る',
    noMatchesTitle: '該当する店舗がありません',
    noMatchesMessage: '条件を変えてお試しください。',
    showAllShops: 'すべての店舗を表示',
    legend: {
      title: '凡例',
      cluster: '複数の店舗',
      lineages: '系譜ごとの訪問数',
    },
  },
});
