import {
  CALL_FIELDS,
  type CallField,
  type CallLevel,
  type NoodleAmount,
  type Order,
  REQUEST_FIELDS,
  type RequestField,
} from './bowlRecord';

export interface CallItem {
  field: CallField;
  level: Exclude<CallLevel, 'none'>;
}

export type RequestItem = Exclude<NoodleAmount, 'normal'> | RequestField;

/** The words spoken at the counter. A signboard shows them in every interface language. */
export const CALL_WORDS = {
  callGarlic: 'ニンニク',
  callVeg: 'ヤサイ',
  callFat: 'アブラ',
  callSeasoning: 'カラメ',
} satisfies Record<CallField, string>;

export const CALL_SUFFIXES = {
  normal: '',
  more: 'マシ',
  extraMore: 'マシマシ',
} satisfies Record<CallItem['level'], string>;

export const REQUEST_WORDS = {
  less: '麺少なめ',
  more: '麺多め',
  extra: '麺マシ',
  firm: 'カタメ',
  light: '味薄め',
  lessOil: 'アブラ少なめ',
} satisfies Record<RequestItem, string>;

export function listCallItems(order: Order): CallItem[] {
  return CALL_FIELDS.flatMap((field) => {
    const level = order[field];
    return level === 'none' ? [] : [{ field, level }];
  });
}

export function listRequestItems(order: Order): RequestItem[] {
  const noodleItems = order.noodleAmount === 'normal' ? [] : [order.noodleAmount];
  return [...noodleItems, ...REQUEST_FIELDS.filter((field) => order[field])];
}
