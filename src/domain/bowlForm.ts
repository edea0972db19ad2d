import * as z from 'zod';

import { BOWL_DEFAULTS, type BowlContent, CALL_FIELDS, REQUEST_FIELDS } from './bowlRecord';
import { bowlContentSchema, isTooFarInFuture } from './bowlSchema';
import { formatWithDeviceOffset } from './dates';
import { parsePriceYen } from './price';

const { servedAt, priceYen } = bowlContentSchema.shape;

export const bowlFormSchema = bowlContentSchema.extend({
  servedAt: servedAt.refine((value) => !isTooFarInFuture(value, Date.now()), 'servedAtInFuture'),
  priceYen: z.string().transform(parsePriceYen).pipe(priceYen),
  shouldPublish: z.boolean(),
});

export type BowlFormValues = z.input<typeof bowlFormSchema>;
export type ValidBowlForm = z.output<typeof bowlFormSchema>;
export type BowlFormField = keyof BowlFormValues;

/** The editor's unsaved state. `recordId` exists before the record does, so saving is idempotent. */
export interface BowlDraft {
  recordId: string;
  values: BowlFormValues;
  /** The fields that the user has changed, which prefill leaves alone. */
  editedFields: BowlFormField[];
}

/** The ticket, the requests and the call: what a new bowl copies from an earlier one. */
export const PREFILL_FIELDS = [
  'menuName',
  'priceYen',
  'noodleAmount',
  ...REQUEST_FIELDS,
  ...CALL_FIELDS,
] as const;

export function createFormValues(content: BowlContent, shouldPublish = false): BowlFormValues {
  return { ...content, priceYen: content.priceYen?.toString() ?? '', shouldPublish };
}

/** Returns a bowl served now, with the `PREFILL_FIELDS` of `source` when there is one. */
export function createNewBowlValues(
  shopId: string,
  source: BowlContent | null,
  defaultMenuName: string,
): BowlFormValues {
  const defaults = createFormValues({
    ...BOWL_DEFAULTS,
    shopId,
    servedAt: formatWithDeviceOffset(Date.now()),
    menuName: defaultMenuName,
  });
  if (!source) return defaults;
  const sourceValues = createFormValues(source);
  const prefill = PREFILL_FIELDS.map((field) => [field, sourceValues[field]] as const);
  return { ...defaults, ...Object.fromEntries(prefill) };
}

export function areFormValuesEqual(left: BowlFormValues, right: BowlFormValues): boolean {
  return bowlFormSchema
    .keyof()
    .options.every((field) => JSON.stringify(left[field]) === JSON.stringify(right[field]));
}
