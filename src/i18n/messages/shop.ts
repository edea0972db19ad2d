import { defineMessages } from '../defineMessages';

export const shop = defineMessages({
  en: {
    visitedLabel: '{{shopName}}, visited',
    notVisitedLabel: '{{shopName}}, not visited',
    visits_one: 'Visit',
    visits_other: 'Visits',
    notRanked: 'Not ranked',
    logHere: 'Log here',
    openSocialAccount: 'Open social account',
    noSocialAccount: 'No account listed',
    openSocialAccountFailed: 'Couldn’t open the account. Try again.',
    openingStatusNotice: "Check the shop's own announcements for opening status",
    weekday: 'Day',
    emptyTitle: 'No bowls here yet',
    emptyMessage: 'Log one to fill this shop’s pin and see how it varies by weekday.',
  },
  ja: {
    visitedLabel: '{{shopName}}、訪問済み',
    notVisitedLabel: '{{shopName}}、未訪問',
    visits_other: '訪問回数',
    notRanked: '番付外',
    logHere: 'この店で記録',
    openSocialAccount: 'SNSアカウントを開く',
    noSocialAccount: 'アカウントの掲載はありません',
    openSocialAccountFailed: 'アカウントを開けませんでした。もう一度お試しください。',
    openingStatusNotice: '営業状況は店舗の告知をご確認ください',
    weekday: '曜日',
    emptyTitle: 'この店の記録はまだありません',
    emptyMessage: '一杯を記録するとピンに色がつき、曜日別のブレが見えてきます。',
  },
});
