import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { locateUser, type LocationResult } from '../services/location';
import { useServiceContext } from './useServiceContext';

export function useLocateUser(): UseMutationResult<LocationResult, Error, void> {
  const context = useServiceContext();
  return useMutation({ mutationFn: () => locateUser(context) });
}
