import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AppDependencies } from '../platform/dependencies';
import { isOnboardingCompleted } from '../services/onboarding';
import { createServiceContext, type ServiceContext } from '../services/serviceContext';

interface StartupResult {
  context: ServiceContext;
  isOnboarded: boolean;
}

export function useStartup(dependencies: AppDependencies): UseQueryResult<StartupResult> {
  return useQuery({
    queryKey: ['startup'],
    structuralSharing: false,
    queryFn: async () => {
      const context = await createServiceContext(dependencies);
      return { context, isOnboarded: await isOnboardingCompleted(context) };
    },
  });
}
