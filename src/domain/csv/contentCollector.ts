import type { RowError } from './importErrors';
import { type CsvHeader, parseHeader } from './parseHeader';
import {
  createCellReader,
  isMisaligned,
  parseRowContent,
  parseRowIdentity,
  type RowContent,
  type RowIdentity,
} from './parseRow';
import { isLikelyCorrupted } from './spreadsheetText';

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, counting empty rows but not line breaks in a cell. */
  rowNumber: number;
  cells: string[];
}

export interface BowlRow extends RowIdentity {
  /** `null` in a rejected row, which keeps its occurrence index for the import after its repair. */
  content: RowContent | null;
}

export interface RejectedRow extends RowError {
  rowNumber: number;
  /** The cell that caused the rejection, with its header as written. */
  cell: { header: string; text: string } | null;
}

export interface CsvContents {
  bowlRows: BowlRow[];
  rejectedRows: RejectedRow[];
  ignoredColumns: string[];
  /** The first menu name or note that the file's encoding seems to have corrupted. */
  corruptedText: string | undefined;
}

/** Sorts the rows below a header into bowls and rejections. Rows must be added in file order. */
export class ContentCollector {
  private readonly bowlRows: BowlRow[] = [];
  private readonly rejectedRows: RejectedRow[] = [];
  private readonly ignoredColumns = new Set<string>();
  private readonly ids = new Set<string>();
  private corruptedText: string | undefined;

  constructor(
    private header: CsvHeader,
    private readonly defaultMenuName: string,
  ) {}

  addRow(row: CsvRow): void {
    const error = this.addBowl(row.cells);
    if (!error) return;
    // A sheet can hold several tables, such as one a year, each with its own column order.
    const nextHeader = parseHeader(row.cells);
    if (nextHeader) this.header = nextHeader;
    else this.rejectRow(row, error);
  }

  getContents(): CsvContents {
    return {
      bowlRows: this.bowlRows,
      rejectedRows: this.rejectedRows,
      ignoredColumns: [...this.ignoredColumns],
      corruptedText: this.corruptedText,
    };
  }

  private addBowl(cells: string[]): RowError | null {
    const readCell = createCellReader(this.header, cells);
    const identity = parseRowIdentity(readCell);
    if ('code' in identity) return identity;
    if (identity.id && this.ids.has(identity.id)) return { code: 'idRepeated', column: 'id' };
    const bowlRow: BowlRow = { ...identity, content: null };
    this.bowlRows.push(bowlRow);

    if (isMisaligned(this.header, cells)) return { code: 'cellsMisaligned' };
    const content = parseRowContent(readCell, identity.servedAt, this.defaultMenuName);
    if ('code' in content) return content;

    bowlRow.content = content;
    if (identity.id) this.ids.add(identity.id);
    this.corruptedText ??= [content.menuName, content.note].find(isLikelyCorrupted);
    for (const { index, name } of this.header.ignoredColumns) {
      if (cells[index]) this.ignoredColumns.add(name);
    }
    return null;
  }

  private rejectRow({ rowNumber, cells }: CsvRow, error: RowError): void {
    const index = (error.column && this.header.columnIndexes[error.column]) ?? -1;
    const header = this.header.names[index];
    const text = cells[index];
    this.rejectedRows.push({ ...error, rowNumber, cell: header && text ? { header, text } : null });
  }
}
