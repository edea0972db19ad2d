import * as z from 'zod';

import { bowlContentSchema, isTooFarInFuture } from './bowlSchema';
import { parsePriceYen } from './price';

const { servedAt, priceYen } = bowlContentSchema.shape;

export const bowlFormSchema = bowlContentSchema.extend({
  servedAt: servedAt.refine((value) => !isTooFarInFuture(value, Date.now()), 'servedAtInFuture'),
  priceYen: z.string().transform(parsePriceYen).pipe(priceYen),
  shouldPublish: z.boolean(),
});

export type BowlFormValues = z.input<typeof bowlFormSchema>;

/** The editor's unsaved state. `recordId` exists before the record does, so saving is idempotent. */
export interface BowlDraft {
  recordId: string;
  values: BowlFormValues;
}
