import { bowl } from '../../i18n/messages/bowl';
import {
  CALL_LEVELS,
  type CallField,
  type CallLevel,
  NOODLE_AMOUNTS,
  RATINGS,
  type ScaleField,
  VARIANCES,
} from '../bowlRecord';
import { parsePriceYen } from '../price';
import { CALL_SUFFIXES, CALL_WORDS } from '../signboardWords';
import type { OptionalField } from './columns';
import { createNameLookup } from './nameLookup';
import { unescapeCellText } from './spreadsheetText';

/** Returns a value for `bowlContentSchema` to validate, or `undefined` for unrecognized text. */
type CellParser = (text: string) => unknown;
type LabelGroup = 'noodleAmount' | 'callLevel' | 'variance' | ScaleField;

const YES_WORDS = [bowl.en.yes, bowl.ja.yes, ...'true y 1 あり 有り 有 ○ 〇 ◯ ✓ ✔'.split(' ')];
const NO_WORDS = [bowl.en.no, bowl.ja.no, ...'false n 0 なし 無し 無 × ✕'.split(' ')];
const NORMAL_WORDS = ['ふつう', '普通'];

const RATING_NUMBER_PATTERN = /^[★☆星]?\s*(\d+(?:\.\d+)?)\s*(?:点|つ|stars?|\/\s*5)?$/i;
const RATING_STARS_PATTERN = /^([★⭐]+)☆*$/;
const EMOJI_VARIATION_SELECTORS = /\uFE0F/g;

/** Accepts each of `values`, its label in either language, and its `synonyms`. */
function createChoiceParser<Value extends string | number>(
  group: LabelGroup,
  values: readonly Value[],
  synonyms: Partial<Record<Value, string[]>> = {},
): CellParser {
  const translations: Record<string, string>[] = [bowl.en[group], bowl.ja[group]];
  return createNameLookup(
    values.map((value) => {
      const labels = translations.flatMap((translation) => translation[String(value)] ?? []);
      return [value, [String(value), ...labels, ...(synonyms[value] ?? [])]];
    }),
  );
}

/** A cell that repeats its column's label, such as 完飲, means yes. */
function createBooleanParser(field: OptionalField): CellParser {
  return createNameLookup([
    [true, [...YES_WORDS, bowl.en.fields[field], bowl.ja.fields[field]]],
    [false, NO_WORDS],
  ]);
}

function createCallParser(field: CallField): CellParser {
  const word = CALL_WORDS[field];
  return createChoiceParser<CallLevel>('callLevel', CALL_LEVELS, {
    none: [...NO_WORDS, '抜き'],
    normal: [word, ...YES_WORDS, ...NORMAL_WORDS],
    more: [word + CALL_SUFFIXES.more, '増し', '多め'],
    extraMore: [word + CALL_SUFFIXES.extraMore, '増し増し'],
  });
}

const parseNotRated = createNameLookup([[null, [bowl.en.notRated, bowl.ja.notRated]]]);

function parseRating(text: string): number | null | undefined {
  const normalizedText = text.normalize('NFKC').replace(EMOJI_VARIATION_SELECTORS, '');
  const digits = RATING_NUMBER_PATTERN.exec(normalizedText)?.[1];
  if (digits !== undefined) return Number(digits);
  return RATING_STARS_PATTERN.exec(normalizedText)?.[1]?.length ?? parseNotRated(text);
}

function createScaleParser(field: ScaleField): CellParser {
  const parseLabel = createChoiceParser(field, RATINGS, { 3: NORMAL_WORDS });
  return (text) => parseLabel(text) ?? parseRating(text);
}

export const CELL_PARSERS: Record<OptionalField, CellParser> = {
  menuName: unescapeCellText,
  priceYen: parsePriceYen,
  noodleAmount: createChoiceParser('noodleAmount', NOODLE_AMOUNTS, {
    less: ['少なめ', '少な目', '半分', '麺半分'],
    normal: NORMAL_WORDS,
    more: ['多め'],
    extra: ['マシ', '麺増し'],
  }),
  firm: createBooleanParser('firm'),
  light: createBooleanParser('light'),
  lessOil: createBooleanParser('lessOil'),
  callGarlic: createCallParser('callGarlic'),
  callVeg: createCallParser('callVeg'),
  callFat: createCallParser('callFat'),
  callSeasoning: createCallParser('callSeasoning'),
  emulsion: createScaleParser('emulsion'),
  vegDone: createScaleParser('vegDone'),
  pork: createScaleParser('pork'),
  variance: createChoiceParser('variance', VARIANCES, {
    above: ['上振れ'],
    normal: NORMAL_WORDS,
    below: ['下振れ'],
  }),
  finishedSoup: createBooleanParser('finishedSoup'),
  score: parseRating,
  note: unescapeCellText,
};
