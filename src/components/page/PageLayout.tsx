import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useToast } from '../../hooks/useToast';
import { Button, type ButtonProps } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { TopBar } from '../ui/TopBar';

interface PageLayoutProps {
  title: string;
  /** Blocks the back arrow, the swipe gesture and Android Back. */
  isBusy?: boolean;
  /** Buttons pinned below the scrolling body, from top to bottom. */
  actions?: ButtonProps[];
  children: ReactNode;
}

/** The frame of a page that opens from Settings: top bar, scrolling body and pinned actions. */
export function PageLayout({
  title,
  isBusy = false,
  actions = [],
  children,
}: PageLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  usePreventRemove(isBusy, () => showToast(t('settings.transfer.stillRunning'), 'info'));

  return (
    <Screen>
      <TopBar title={title} onBack={() => navigation.goBack()} />
      <ScrollView contentContainerClassName="grow gap-4 px-5 pb-5 pt-2">{children}</ScrollView>
      {actions.length > 0 && (
        <View className="gap-2 border-t border-divider px-5 py-4">
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      )}
    </Screen>
  );
}
