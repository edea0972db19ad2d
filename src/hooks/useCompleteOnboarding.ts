import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { completeOnboarding } from '../services/onboarding';
import { useServiceContext } from './useServiceContext';

export function useCompleteOnboarding(): UseMutationResult<void, Error, void> {
  const context = useServiceContext();
  return useMutation({ mutationFn: () => completeOnboarding(context) });
}
