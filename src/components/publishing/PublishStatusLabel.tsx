import type { BowlRecord } from '../../domain/bowlRecord';

export function PublishStatusLabel(_props: { record: BowlRecord }): null {
  return null;
}
