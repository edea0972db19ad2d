import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { type ColorName, colors } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'onPrimary' },
  secondary: { className: 'border-placeholder', color: 'text' },
  destructive: { className: 'border-error bg-error', color: 'onPrimary' },
  text: { className: 'border-transparent', color: 'text' },
} satisfies Record<string, { className: string; color: ColorName }>;

const DISABLED_APPEARANCE = { className: 'border-field bg-field', color: 'placeholder' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps): ReactElement {
  const appearance = isDisabled ? DISABLED_APPEARANCE : VARIANTS[variant];
  const contentColor = colors[appearance.color];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-full border px-5 py-2 active:opacity-70 ${appearance.className} ${className}`}
    >
      {isBusy && <ActivityIndicator size="small" color={contentColor} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={contentColor} />}
      <AppText variant="title" color={appearance.color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
