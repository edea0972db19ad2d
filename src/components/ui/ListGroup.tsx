import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface ListGroupProps {
  title?: string;
  /** `ListRow` elements. The gaps between them show as dividers. */
  children: ReactNode;
}

export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <AppText role="heading" weight="semibold" color="secondary" className="px-1">
          {title}
        </AppText>
      )}
      <View className="gap-px overflow-hidden rounded-item bg-divider">{children}</View>
    </View>
  );
}
