import { defineMessages } from '../defineMessages';

export const onboarding = defineMessages({
  en: {
    benefits: {
      signboard: 'Log each bowl and see your call as a signboard',
      lineage: 'Fill in the shop map and the lineage tree',
      privacy: 'No account. Your records stay on this phone',
    },
    continue: 'Continue',
  },
  ja: {
    benefits: {
      signboard: '一杯を記録すると、コールが看板に',
      lineage: '店を巡って、マップと系譜を埋めよう',
      privacy: '登録不要。記録はこの端末だけに保存',
    },
    continue: 'はじめる',
  },
});
