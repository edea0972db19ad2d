import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '../../platform/haptics';
import { colors } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  isChecked?: boolean;
  /** Narrows the padding, to fit more chips in a row. */
  isCompact?: boolean;
  icon?: IconName;
  iconColor?: string;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  className?: string;
}

/** A 40 dp pill inside a 48 dp touch target. */
export function Chip({
  label,
  onPress,
  isChecked,
  isCompact = false,
  icon,
  iconColor,
  trailingIcon,
  accessibilityLabel = label,
  className = '',
}: ChipProps): ReactElement {
  const contentColor = isChecked ? 'onPrimary' : 'text';
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={`max-w-full py-1 active:opacity-70 ${className}`}
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1 rounded-full ${isCompact ? 'px-3' : 'px-4'} ${isChecked ? 'bg-primary' : 'bg-field'}`}
      >
        {icon && <Icon name={icon} size={18} color={iconColor ?? colors[contentColor]} />}
        <AppText weight="semibold" color={contentColor} numberOfLines={1} className="shrink">
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={colors[contentColor]} />}
      </View>
    </Pressable>
  );
}
