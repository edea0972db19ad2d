import type { ServiceContext } from './serviceContext';

const ONBOARDING_KEY = 'onboardingCompleted';

export async function isOnboardingCompleted({ keyValueStorage }: ServiceContext): Promise<boolean> {
  return (await keyValueStorage.getItem(ONBOARDING_KEY)) === 'true';
}

export function completeOnboarding({ keyValueStorage }: ServiceContext): Promise<void> {
  return keyValueStorage.setItem(ONBOARDING_KEY, 'true');
}
