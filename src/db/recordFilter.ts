import { searchShops } from '../domain/shopSearch';
import { splitSearchTerms } from '../domain/text';
import type { SqlValue } from './database';

export interface RecordFilter {
  shopId?: string;
  /** A local date, `YYYY-MM-DD`. */
  date?: string;
  /** Every term must match the shop, the menu name or the note. */
  query?: string;
}

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

function buildDateCondition(date: string): SqlCondition {
  return { sql: 'served_at BETWEEN ? AND ?', parameters: [`${date}T00`, `${date}T24`] };
}

function buildTermCondition(term: string): SqlCondition {
  const shopIds = searchShops(term).map((shop) => shop.id);
  return {
    sql: '(instr(search_text, ?) > 0 OR shop_id IN (SELECT value FROM json_each(?)))',
    parameters: [term, JSON.stringify(shopIds)],
  };
}

export function buildFilterConditions({ shopId, date, query = '' }: RecordFilter): SqlCondition[] {
  const conditions = splitSearchTerms(query).map(buildTermCondition);
  if (shopId !== undefined) conditions.push({ sql: 'shop_id = ?', parameters: [shopId] });
  if (date !== undefined) conditions.push(buildDateCondition(date));
  return conditions;
}

export function joinConditions(conditions: SqlCondition[]): SqlCondition {
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
