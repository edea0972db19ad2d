import type { Order } from './bowlRecord';
import {
  CALL_SUFFIXES,
  CALL_WORDS,
  listCallItems,
  listRequestItems,
  REQUEST_WORDS,
} from './signboardWords';
import { sumBy } from './sumBy';

export interface Size {
  width: number;
  height: number;
}

/** One character, or one Latin word, centred on (`x`, `y`). */
export interface Glyph {
  text: string;
  x: number;
  y: number;
  fontSize: number;
  isRotated: boolean;
}

export interface SignboardLayout {
  glyphs: Glyph[];
  /** The line between the call and the requests; `null` without requests. */
  rule: { x: number; top: number; bottom: number; thickness: number } | null;
}

/** Sizes are in em, where 1 em is the font size of a call word. */
interface Cell {
  text: string;
  size: number;
}

interface Column {
  width: number;
  cells: Cell[];
}

const SUFFIX_SIZE_EM = 0.68;
const REQUEST_SIZE_EM = 0.62;
const COLUMN_SPACING_FACTOR = 1.24;
const LATIN_LETTER_WIDTH_EM = 0.66;
const RULE_THICKNESS_EM = 0.05;
/** Keeps a short text from growing until it touches the frame. */
const MIN_BLOCK_SIZE_EM = 3.6;
const RULE_COLUMN: Column = { width: 0.5, cells: [] };
const LONG_VOWEL_MARK = 'ー';

function splitCells(text: string, size: number): Cell[] {
  return Array.from(text, (character) => ({ text: character, size }));
}

function buildColumn(word: string, size: number, suffix = ''): Column {
  return {
    width: size * COLUMN_SPACING_FACTOR,
    cells: [...splitCells(word, size), ...splitCells(suffix, SUFFIX_SIZE_EM)],
  };
}

/** Latin letters are hard to read when stacked, so a Latin label stacks whole words. */
function buildLabelColumn(label: string): Column {
  if (!/^[a-z ]+$/i.test(label)) return buildColumn(label, 1);
  const words = label.split(' ');
  return {
    width: Math.max(...words.map((word) => word.length)) * LATIN_LETTER_WIDTH_EM,
    cells: words.map((text) => ({ text, size: 1 })),
  };
}

function buildColumns(order: Order, noCallLabel: string): Column[] {
  const calls = listCallItems(order).map(({ field, level }) =>
    buildColumn(CALL_WORDS[field], 1, CALL_SUFFIXES[level]),
  );
  const requests = listRequestItems(order).map((item) =>
    buildColumn(REQUEST_WORDS[item], REQUEST_SIZE_EM),
  );
  return [
    ...(calls.length > 0 ? calls : [buildLabelColumn(noCallLabel)]),
    ...(requests.length > 0 ? [RULE_COLUMN, ...requests] : []),
  ];
}

/** Sets `order` in vertical columns from right to left, as large as fits, centred in `area`. */
export function layoutSignboard(order: Order, noCallLabel: string, area: Size): SignboardLayout {
  const columns = buildColumns(order, noCallLabel);
  const widthEm = sumBy(columns, ({ width }) => width);
  const heightEm = Math.max(...columns.map(({ cells }) => sumBy(cells, ({ size }) => size)));
  const em = Math.min(area.width / widthEm, area.height / Math.max(heightEm, MIN_BLOCK_SIZE_EM));
  const top = (area.height - heightEm * em) / 2;

  const layout: SignboardLayout = { glyphs: [], rule: null };
  let columnRight = (area.width + widthEm * em) / 2;
  for (const column of columns) {
    const x = columnRight - (column.width * em) / 2;
    if (column === RULE_COLUMN) {
      layout.rule = { x, top, bottom: area.height - top, thickness: RULE_THICKNESS_EM * em };
    }
    let cellTop = top;
    for (const { text, size } of column.cells) {
      const fontSize = size * em;
      const isRotated = text === LONG_VOWEL_MARK;
      layout.glyphs.push({ text, x, y: cellTop + fontSize / 2, fontSize, isRotated });
      cellTop += fontSize;
    }
    columnRight -= column.width * em;
  }
  return layout;
}
