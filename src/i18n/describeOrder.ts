import type { TFunction } from 'i18next';

import type { Order } from '../domain/bowlRecord';
import { listCallItems, listRequestItems } from '../domain/signboardWords';

function capitalizePhrase(phrase: string): string {
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}

/** Returns a signboard's content as one line in the interface language. */
export function describeOrder(order: Order, t: TFunction): string {
  const calls = listCallItems(order).map(({ field, level }) =>
    t(`signboard.calls.${level}`, { item: t(`signboard.items.${field}`) }),
  );
  const requests = listRequestItems(order).map((item) => t(`signboard.requests.${item}`));
  return [...(calls.length > 0 ? calls : [t('signboard.noCall')]), ...requests]
    .map(capitalizePhrase)
    .join(t('signboard.separator'));
}
