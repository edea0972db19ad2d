import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon?: IconName;
  /** Shown instead of an icon. */
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-6 px-8 py-8">
      {icon ? <IconCircle icon={icon} diameter={80} /> : illustration}
      <View className="w-full max-w-xs gap-2">
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText color="secondary" className="text-center">
          {message}
        </AppText>
      </View>
      {action && <Button className="min-w-44" {...action} />}
    </View>
  );
}
