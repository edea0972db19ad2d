import Papa from 'papaparse';

import type { CsvRow } from '../../domain/csv/contentCollector';
import { CsvFileError } from '../../domain/csv/importErrors';
import { yieldToEventLoop } from '../processInBatches';

const CHUNK_SIZE_CHARACTERS = 128 * 1024;

/**
 * A separate call, because Papa Parse finds the delimiter reliably only when it skips empty rows,
 * and row numbers must count them.
 */
function getDialect(text: string): Pick<Papa.ParseConfig, 'delimiter' | 'newline'> {
  const { meta } = Papa.parse(text.trimStart().slice(0, CHUNK_SIZE_CHARACTERS), {
    preview: 1,
    skipEmptyLines: 'greedy',
  });
  // Cells are trimmed, so LF also covers CRLF and a file that mixes the two.
  return { delimiter: meta.delimiter, newline: meta.linebreak === '\r' ? '\r' : '\n' };
}

/** Returns the non-empty rows with trimmed cells, keeping the screen responsive between chunks. */
export function parseCsvRows(text: string, maxRowCount: number): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let rowNumber = 0;

  function addChunk({ data, errors }: Papa.ParseResult<string[]>): CsvFileError | null {
    for (const [index, rawCells] of data.entries()) {
      rowNumber += 1;
      // A malformed quote merges the following rows into one cell, so no later row is reliable.
      if (errors[0]?.row === index) return new CsvFileError('quoteMalformed', rowNumber);
      const cells = rawCells.map((cell) => cell.trim());
      if (cells.some((cell) => cell !== '')) rows.push({ rowNumber, cells });
    }
    return rows.length > maxRowCount ? new CsvFileError('tooManyRows') : null;
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      ...getDialect(text),
      chunkSize: CHUNK_SIZE_CHARACTERS,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        const error = addChunk(results);
        if (error) return reject(error);
        yieldToEventLoop()
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}
