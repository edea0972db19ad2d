import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BackupScreen } from '../screens/BackupScreen';
import { BlockedAuthorsScreen } from '../screens/BlockedAuthorsScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { CsvImportScreen } from '../screens/CsvImportScreen';
import { DayRecordsScreen } from '../screens/DayRecordsScreen';
import { LogEditorScreen } from '../screens/LogEditorScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RecordDetailScreen } from '../screens/RecordDetailScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { ShopDetailScreen } from '../screens/ShopDetailScreen';
import { TimelineRulesScreen } from '../screens/TimelineRulesScreen';
import { colors } from '../theme/tokens';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.card,
    text: colors.text,
    border: colors.divider,
    notification: colors.error,
  },
};

export function RootNavigator({ isOnboarded }: { isOnboarded: boolean }): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
        {/* A native modal presentation would cover toasts and sheets on iOS. */}
        <Stack.Screen
          name="LogEditor"
          component={LogEditorScreen}
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
        <Stack.Screen name="ShopDetail" component={ShopDetailScreen} />
        <Stack.Screen name="DayRecords" component={DayRecordsScreen} />
        <Stack.Screen name="BlockedAuthors" component={BlockedAuthorsScreen} />
        <Stack.Screen name="TimelineRules" component={TimelineRulesScreen} />
        <Stack.Screen name="CsvImport" component={CsvImportScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
