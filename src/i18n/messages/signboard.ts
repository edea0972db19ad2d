import { CALL_SUFFIXES, CALL_WORDS, REQUEST_WORDS } from '../../domain/signboardWords';
import { defineMessages } from '../defineMessages';

const SPOKEN_CALLS = {
  normal: '{{item}}',
  more: `{{item}}${CALL_SUFFIXES.more}`,
  extraMore: `{{item}}${CALL_SUFFIXES.extraMore}`,
};

export const signboard = defineMessages({
  en: {
    noCall: 'No call',
    label: 'Signboard: {{description}}',
    // The no-break space prevents a line from starting with the dot.
    separator: '\u00a0· ',
    items: {
      callGarlic: 'garlic',
      callVeg: 'vegetables',
      callFat: 'fat',
      callSeasoning: 'seasoning',
    },
    calls: { normal: '{{item}}', more: 'More {{item}}', extraMore: 'Extra more {{item}}' },
    shortItems: {
      callGarlic: 'Garlic',
      callVeg: 'Veg',
      callFat: 'Fat',
      callSeasoning: 'Seasoning',
    },
    shortCalls: { normal: '{{item}}', more: '{{item}}+', extraMore: '{{item}}++' },
    requests: {
      less: 'Less noodles',
      more: 'More noodles',
      extra: 'Extra noodles',
      firm: 'Firm',
      light: 'Light',
      lessOil: 'Less oil',
    },
  },
  ja: {
    noCall: 'コールなし',
    label: '看板：{{description}}',
    separator: '、',
    items: CALL_WORDS,
    calls: SPOKEN_CALLS,
    shortItems: CALL_WORDS,
    shortCalls: SPOKEN_CALLS,
    requests: REQUEST_WORDS,
  },
});
