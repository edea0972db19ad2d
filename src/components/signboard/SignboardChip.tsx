import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '../../domain/bowlRecord';
import { listCallItems } from '../../domain/signboardWords';
import { describeOrder } from '../../i18n/describeOrder';
import { AppText } from '../ui/AppText';

/** The horizontal form of a signboard: the call alone, in the interface language. */
export function SignboardChip({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const calls = listCallItems(order).map(({ field, level }) =>
    t(`signboard.shortCalls.${level}`, { item: t(`signboard.shortItems.${field}`) }),
  );
  const words = calls.length > 0 ? calls : [t('signboard.noCall')];
  return (
    <View
      role="img"
      aria-label={describeOrder(order, t)}
      className="max-w-full flex-row flex-wrap gap-x-1.5 self-start rounded bg-signboard px-2 py-0.5"
    >
      {words.map((word) => (
        <AppText
          key={word}
          variant="chart"
          font="signboard"
          color="onSignboard"
          // Without letter spacing, two plus signs merge in this font.
          style={{ lineHeight: 17, letterSpacing: 0.5 }}
        >
          {word}
        </AppText>
      ))}
    </View>
  );
}
