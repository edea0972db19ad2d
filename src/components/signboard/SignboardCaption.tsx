import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '../../domain/bowlRecord';
import { listCallItems, listRequestItems } from '../../domain/signboardWords';
import { useLanguage } from '../../hooks/useLanguage';
import { describeOrder, listOrderLines } from '../../i18n/describeOrder';
import { AppText } from '../ui/AppText';

/** Returns the translation of a board's Japanese words, or `null` when the reader needs none. */
export function useSignboardCaption(order: Order): string | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasJapaneseWords = listCallItems(order).length + listRequestItems(order).length > 0;
  return language !== 'ja' && hasJapaneseWords ? describeOrder(order, t) : null;
}

/** A `footer` for `Signboard`. */
export function SignboardCaption({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const hasCaption = useSignboardCaption(order) !== null;
  if (!hasCaption) return null;
  return (
    <AppText variant="label" weight="semibold" color="signboard" className="px-4 py-2 text-center">
      {listOrderLines(order, t).join('\n')}
    </AppText>
  );
}
