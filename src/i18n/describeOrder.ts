import type { TFunction } from 'i18next';

import type { Order } from '../domain/bowlRecord';
import { listCallItems, listRequestItems } from '../domain/signboardWords';

const NO_BREAK_SPACE = '\u00a0';

/** Capitalizes `phrase` and prevents a line break between its words. */
function formatPhrase(phrase: string): string {
  return phrase.charAt(0).toUpperCase() + phrase.slice(1).replaceAll(' ', NO_BREAK_SPACE);
}

/** Returns a line for the call and a line for any requests, in the interface language. */
export function listOrderLines(order: Order, t: TFunction): string[] {
  const calls = listCallItems(order).map(({ field, level }) =>
    t(`signboard.calls.${level}`, { item: t(`signboard.items.${field}`) }),
  );
  const requests = listRequestItems(order).map((item) => t(`signboard.requests.${item}`));
  return [calls.length > 0 ? calls : [t('signboard.noCall')], requests]
    .filter((phrases) => phrases.length > 0)
    .map((phrases) => phrases.map(formatPhrase).join(t('signboard.separator')));
}

/** Returns a signboard's content as one line in the interface language. */
export function describeOrder(order: Order, t: TFunction): string {
  return listOrderLines(order, t).join(t('signboard.separator'));
}
