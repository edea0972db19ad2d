import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface ScreenHeaderProps {
  overline: string;
  title: string;
  action?: ReactNode;
}

/** The large title of a tab screen. */
export function ScreenHeader({ overline, title, action }: ScreenHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-5 pb-4 pt-5">
      <View className="flex-1">
        <AppText color="secondary">{overline}</AppText>
        <AppText role="heading" variant="screenTitle">
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}
