import type { StoredRecord } from '../../domain/bowlRecord';
import type { CsvContents, RejectedRow } from '../../domain/csv/contentCollector';
import type { UnknownShop } from '../../domain/csv/matchShop';
import type { CsvImportPlan } from '../../services/csv/planCsvImport';

const SAMPLE_COUNT = 3;

type RowItem =
  | { type: 'unknownShop'; key: string; unknownShop: UnknownShop }
  | { type: 'rejectedRow'; key: string; row: RejectedRow }
  | { type: 'sample'; key: string; record: StoredRecord };

export type PreviewItem = RowItem | { type: 'heading'; key: RowItem['type'] };

function prependHeading(items: RowItem[]): PreviewItem[] {
  return items[0] ? [{ type: 'heading', key: items[0].type }, ...items] : [];
}

/** Flattens the preview's sections into the items of one virtualized list. */
export function buildPreviewItems(
  { rejectedRows }: CsvContents,
  { unknownShops, newRecords }: CsvImportPlan,
): PreviewItem[] {
  const sections: RowItem[][] = [
    unknownShops.map((shop) => ({
      type: 'unknownShop',
      key: `shop:${shop.key}`,
      unknownShop: shop,
    })),
    rejectedRows.map((row) => ({ type: 'rejectedRow', key: `row:${row.rowNumber}`, row })),
    newRecords.slice(0, SAMPLE_COUNT).map((record) => ({ type: 'sample', key: record.id, record })),
  ];
  return sections.flatMap(prependHeading);
}
