import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AboutSettingsGroup } from '../components/settings/AboutSettingsGroup';
import { DataSettingsGroup } from '../components/settings/DataSettingsGroup';
import { TimelineSettingsGroup } from '../components/timeline/TimelineSettingsGroup';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useBackupCleanup } from '../hooks/useBackup';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  // This tab mounts once per launch, and always before a backup or a restore can start.
  useBackupCleanup();

  return (
    <Screen isTab>
      <ScreenHeader overline={t('common.appName')} title={t('common.tabs.Settings')} />
      <ScrollView
        ref={scrollRef}
        // Touches in a child's dialog pass through this view, which would only close the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-6 px-5 pb-8 pt-1"
      >
        <TimelineSettingsGroup />
        <DataSettingsGroup />
        <AboutSettingsGroup />
      </ScrollView>
    </Screen>
  );
}
