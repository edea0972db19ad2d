import type { BowlRecord } from '../../domain/bowlRecord';

export function PublishButton(_props: { record: BowlRecord }): null {
  return null;
}
