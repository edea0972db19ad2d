import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface CardProps {
  title?: string;
  /** Secondary text at the end of the title row. */
  caption?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  children: ReactNode;
  className?: string;
}

export function Card({
  title,
  caption,
  accessory,
  children,
  className = '',
}: CardProps): ReactElement {
  return (
    <View className={`gap-4 rounded-card bg-card p-5 ${className}`}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {caption !== undefined && (
            <AppText variant="label" color="secondary">
              {caption}
            </AppText>
          )}
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}
