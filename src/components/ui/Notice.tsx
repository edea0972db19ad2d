import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '../../theme/tokens';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon?: IconName;
  title?: string;
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  className?: string;
}

/** An inline explanation, warning or error that stays on the screen. */
export function Notice({
  isError = false,
  icon = isError ? 'error-outline' : 'info-outline',
  title,
  message,
  action,
  className = '',
}: NoticeProps): ReactElement {
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row gap-3 rounded-item border border-divider bg-group p-4 ${className}`}
    >
      <Icon name={icon} size={20} color={isError ? colors.error : colors.secondary} />
      <View className="flex-1 gap-1">
        {title !== undefined && (
          <AppText weight="semibold" color={isError ? 'error' : 'text'}>
            {title}
          </AppText>
        )}
        <AppText color="secondary">{message}</AppText>
        {action && <Chip {...action} className="-mb-1 self-start" />}
      </View>
    </View>
  );
}
