import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
}

/** The root of every screen: the background, inside the safe area. */
export function Screen({ isTab = false, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}
    >
      {children}
    </View>
  );
}
