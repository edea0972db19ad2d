import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  labelAccessory?: ReactNode;
  errorMessage?: string;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-error';
  return isFocused ? 'border-secondary' : 'border-field';
}

/** Uncontrolled: pass `defaultValue`, and change `key` to replace the text. */
export function TextField({
  label,
  labelAccessory,
  errorMessage,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = getBorderClass(errorMessage !== undefined, isFocused);
  return (
    <View className={`gap-2 ${className}`}>
      <FieldLabel label={label} accessory={labelAccessory} />
      <AppTextInput
        aria-label={label}
        accessibilityHint={errorMessage}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`rounded-field border bg-field px-4 py-3 ${inputProps.multiline ? 'max-h-40 min-h-28' : 'min-h-12'} ${borderClass}`}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}
