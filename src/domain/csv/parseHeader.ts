import { bowl } from '../../i18n/messages/bowl';
import { normalizeSearchText } from '../text';
import { IMPORT_COLUMNS, type ImportColumn } from './columns';

export interface CsvHeader {
  /** The header cells as written. */
  names: string[];
  columnIndexes: Partial<Record<ImportColumn, number>>;
  /** The columns that the import does not read. */
  ignoredColumns: { index: number; name: string }[];
}

type ColumnLabels = Partial<Record<ImportColumn, string>>;

/** The app labels `shopId` "Shop", but a column with that label holds names. */
const COLUMN_LABELS = [bowl.en.fields, bowl.ja.fields].map(
  ({ shopId, ...labels }): ColumnLabels => ({ ...labels, shopName: shopId }),
);

/** Headers that fans use besides the app's labels. */
const COLUMN_SYNONYMS: Partial<Record<ImportColumn, string[]>> = {
  shopName: ['Store', 'Restaurant', '店', 'お店', '店名', '店舗名'],
  servedAt: ['Date', 'Date time', 'Visit date', '日付', '日時', '年月日', '訪問日', '訪問日時'],
  time: ['時刻', '時間', '着丼時刻', '着丼時間', bowl.en.fields.servedAt, bowl.ja.fields.servedAt],
  menuName: ['メニュー名', '注文', bowl.en.sections.ticket, bowl.ja.sections.ticket],
  priceYen: ['Cost', '値段', '金額', '料金'],
  noodleAmount: ['麺の量'],
  callVeg: ['Veg', '野菜'],
  callFat: ['脂', '背脂'],
  score: ['Rating', 'Stars', '点数', '星'],
  note: ['Notes', 'Memo', 'Comment', 'Comments', '感想', '備考', 'コメント'],
};

/** Only units that leave the meaning unchanged: `Price (USD)` and `Score (1-10)` must not match. */
const UNIT_PATTERN = /\((円|税込|¥|yen|jpy|jst|1[-–~〜]5|5段階|5点満点)\)|_/gi;

function normalizeHeaderName(name: string): string {
  return normalizeSearchText(name.normalize('NFKC').replace(UNIT_PATTERN, ''));
}

function listHeaderKeys(column: ImportColumn): string[] {
  const labels = COLUMN_LABELS.flatMap((columnLabels) => columnLabels[column] ?? []);
  return [column, ...labels, ...(COLUMN_SYNONYMS[column] ?? [])].map(normalizeHeaderName);
}

/** Returns the name that a spreadsheet shows above the column at `index`: A to Z, then AA. */
function formatColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : formatColumnLetters(Math.floor(index / 26) - 1) + letter;
}

// Built on the first import, to keep the normalization out of the app's startup.
let knownColumns: { column: ImportColumn; keys: string[] }[] | undefined;

/** Returns `null` unless `names` include a shop and a date. Of two equivalent names, the first wins. */
export function parseHeader(names: string[]): CsvHeader | null {
  knownColumns ??= IMPORT_COLUMNS.map((column) => ({ column, keys: listHeaderKeys(column) }));
  const columnIndexes: CsvHeader['columnIndexes'] = {};
  const ignoredColumns: CsvHeader['ignoredColumns'] = [];
  for (const [index, name] of names.entries()) {
    const key = normalizeHeaderName(name);
    const match = knownColumns.find(
      ({ column, keys }) => keys.includes(key) && !(column in columnIndexes),
    );
    if (match) columnIndexes[match.column] = index;
    else ignoredColumns.push({ index, name: name || formatColumnLetters(index) });
  }
  const hasShop = 'shopId' in columnIndexes || 'shopName' in columnIndexes;
  return hasShop && 'servedAt' in columnIndexes ? { names, columnIndexes, ignoredColumns } : null;
}
