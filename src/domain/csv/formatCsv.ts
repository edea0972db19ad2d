import Papa from 'papaparse';

import type { Language } from '../../i18n/defineMessages';
import { FORMATTERS } from '../../i18n/formatters';
import type { BowlRecord } from '../bowlRecord';
import { getLineage, getShop } from '../catalog';
import { EXPORT_COLUMNS, type ExportColumn } from './columns';
import { escapeCellText } from './spreadsheetText';

const NEWLINE = '\r\n';

/** Without the byte order mark, Japanese Excel reads the file as Shift_JIS. */
export const CSV_HEADER = `\uFEFF${EXPORT_COLUMNS.join(',')}${NEWLINE}`;

const IS_COLUMN_QUOTED = EXPORT_COLUMNS.map((column) => column === 'menuName' || column === 'note');

function listCells(record: BowlRecord, language: Language): unknown[] {
  const { getShopName, getLineageName } = FORMATTERS[language];
  const shop = getShop(record.shopId);
  const cells: Record<ExportColumn, unknown> = {
    ...record,
    shopName: getShopName(shop),
    lineageName: getLineageName(getLineage(shop.lineageId)),
    menuName: escapeCellText(record.menuName),
    note: escapeCellText(record.note),
  };
  return EXPORT_COLUMNS.map((column) => cells[column]);
}

/** Returns one terminated row per record. `language` selects the shop and lineage names. */
export function formatCsvRows(records: BowlRecord[], language: Language): string {
  const rows = records.map((record) => listCells(record, language));
  return Papa.unparse(rows, { quotes: IS_COLUMN_QUOTED, newline: NEWLINE }) + NEWLINE;
}
