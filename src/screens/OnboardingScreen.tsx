import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Signboard } from '../components/signboard/Signboard';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { IconCircle } from '../components/ui/IconCircle';
import { Screen } from '../components/ui/Screen';
import { BOWL_DEFAULTS, type Order } from '../domain/bowlRecord';
import { useCompleteOnboarding } from '../hooks/useCompleteOnboarding';
import type { StackScreenProps } from '../navigation/routes';
import { SCREEN_PADDING } from '../theme/tokens';

const EXAMPLE_ORDER: Order = {
  ...BOWL_DEFAULTS,
  callGarlic: 'normal',
  callVeg: 'more',
  callFat: 'more',
  callSeasoning: 'normal',
};

const BENEFITS = [
  { key: 'signboard', icon: 'ramen-dining' },
  { key: 'lineage', icon: 'account-tree' },
  { key: 'privacy', icon: 'lock-outline' },
] as const;

export function OnboardingScreen({ navigation }: StackScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const completeMutation = useCompleteOnboarding();

  function openHome(): void {
    // If the flag cannot be stored, the notice appears again at the next launch.
    completeMutation.mutate(undefined, { onSettled: () => navigation.replace('Tabs') });
  }

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center gap-6 p-5">
        <Signboard
          order={EXAMPLE_ORDER}
          width={width - 2 * SCREEN_PADDING}
          height={height * 0.36}
        />
        <AppText role="heading" variant={width < 360 ? 'headline' : 'screenTitle'}>
          {t('common.appName')}
        </AppText>
        <View className="gap-3">
          {BENEFITS.map(({ key, icon }) => (
            <View key={key} className="flex-row items-center gap-3">
              <IconCircle icon={icon} />
              <AppText variant="title" weight="regular" className="flex-1">
                {t(`onboarding.benefits.${key}`)}
              </AppText>
            </View>
          ))}
        </View>
      </ScrollView>
      <View className="gap-4 px-5 pb-5 pt-2">
        <AppText variant="label" color="secondary">
          {t('common.disclaimer')}
        </AppText>
        <Button label={t('onboarding.continue')} onPress={openHome} />
      </View>
    </Screen>
  );
}
