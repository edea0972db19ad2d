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
      signboard: '記録したコールが看板になる',
      lineage: '店巡りでマップと系譜が埋まる',
      privacy: '登録不要、記録は端末に保存',
    },
    continue: 'はじめる',
  },
});
