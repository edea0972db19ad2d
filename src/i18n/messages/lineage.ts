import { defineMessages } from '../defineMessages';

export const lineage = defineMessages({
  en: {
    progress: {
      direct: 'Direct {{visitedCount}}/{{shopCount}}',
      inspired: 'Inspired {{visitedCount}}/{{shopCount}}',
    },
    progressLabel: 'Direct shops visited',
    sourceNote: 'The lines follow fan accounts and are unofficial.',
    emptyMessage: 'Each shop lights up when you log a bowl there.',
    resetView: 'Reset view',
    origin: 'Origin',
    branchLabel: '{{lineageName}}, {{visitedCount}} of {{shopCount}} visited',
    parentHint: 'Descends from {{shopName}}',
  },
  ja: {
    progress: {
      direct: '直系 {{visitedCount}}/{{shopCount}}',
      inspired: 'インスパイア {{visitedCount}}/{{shopCount}}',
    },
    progressLabel: '直系の訪問状況',
    sourceNote: '系譜はファンの情報に基づく非公式なものです。',
    emptyMessage: '一杯を記録した店舗に色がつきます。',
    resetView: '表示をリセット',
    origin: '総本山',
    branchLabel: '{{lineageName}}、{{shopCount}}店中{{visitedCount}}店を訪問',
    parentHint: '{{shopName}}の出身',
  },
});
