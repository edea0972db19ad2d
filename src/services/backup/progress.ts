import type { ProgressListener } from '../processInBatches';

/** Returns a listener for one step, which covers `start` to `end` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress?.(start * (1 - fraction) + end * fraction);
}
