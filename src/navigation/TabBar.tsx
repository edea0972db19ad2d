import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Icon, type IconName } from '../components/ui/Icon';
import { playHaptic } from '../platform/haptics';
import { colors } from '../theme/tokens';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Timeline: 'dynamic-feed',
  Map: 'map',
  Lineage: 'account-tree',
  Stats: 'leaderboard',
  Settings: 'settings',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  function selectTab(route: Route<string>): void {
    playHaptic('selection');
    // Lists scroll to the top on this event when their tab is already selected.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            // Six labels cannot grow, so iOS shows the label enlarged on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(`common.tabs.${name}`)}
            onPress={() => selectTab(route)}
            className="flex-1 items-center gap-1 py-2.5 active:opacity-70"
          >
            <View
              className={`h-8 w-[52px] items-center justify-center rounded-full ${isSelected ? 'bg-selected' : 'bg-card'}`}
            >
              <Icon name={TAB_ICONS[name]} size={22} color={colors[color]} />
            </View>
            <AppText
              variant="label"
              weight={isSelected ? 'semibold' : 'regular'}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
