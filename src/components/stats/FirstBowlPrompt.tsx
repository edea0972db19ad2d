import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

/** The next action for an empty log, pinned below a screen that shows what logging will fill. */
export function FirstBowlPrompt({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 rounded-t-card bg-field px-5 py-3">
      <AppText className="flex-1">{message}</AppText>
      <Button label={t('home.logBowl')} onPress={() => navigation.navigate('LogEditor')} />
    </View>
  );
}
