import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { playHaptic } from '../platform/haptics';
import type { ProgressListener } from '../services/processInBatches';

export type ProgressMutation<Result, Input> = UseMutationResult<Result, Error, Input> & {
  /** From 0 to 1, or `null` until the running task reports progress. */
  fraction: number | null;
};

/** Runs a long task as a mutation and tracks its progress. */
export function useProgressMutation<Result, Input = void>(
  runTask: (onProgress: ProgressListener, input: Input) => Promise<Result>,
): ProgressMutation<Result, Input> {
  const [percent, setPercent] = useState<number | null>(null);
  const mutation = useMutation({
    mutationFn: (input: Input) =>
      // Whole percents limit re-rendering when a task reports once per file.
      runTask((fraction) => setPercent(Math.floor(fraction * 100)), input),
    onMutate: () => setPercent(null),
    onError: () => playHaptic('error'),
    // The input or the result can hold every record of the log.
    gcTime: 0,
  });
  return { ...mutation, fraction: percent === null ? null : percent / 100 };
}
