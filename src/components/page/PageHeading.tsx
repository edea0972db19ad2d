import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';

interface PageHeadingProps {
  icon?: IconName;
  title: string;
  message: string;
  isError?: boolean;
}

export function PageHeading({
  icon,
  title,
  message,
  isError = false,
}: PageHeadingProps): ReactElement {
  return (
    <View role={isError ? 'alert' : undefined} aria-live="polite" className="gap-2 py-2">
      {icon && (
        <View className="mb-2">
          <IconCircle icon={icon} diameter={64} color={isError ? colors.error : colors.text} />
        </View>
      )}
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="secondary">{message}</AppText>
    </View>
  );
}
