import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { colors } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  tonal: { className: 'h-12 w-12 bg-field', color: colors.text },
  plain: { className: 'h-12 w-12', color: colors.text },
  floating: { className: 'h-14 w-14 bg-primary', color: colors.onPrimary },
};

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tonal',
  isDisabled = false,
  className = '',
}: IconButtonProps): ReactElement {
  const appearance = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full active:opacity-70 ${appearance.className} ${className}`}
    >
      <Icon name={icon} color={isDisabled ? colors.outline : appearance.color} />
    </Pressable>
  );
}
