import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface PickerButtonProps {
  /** The field's name, which starts the accessibility label. */
  label: string;
  leading: ReactNode;
  value: string;
  detail: string | undefined;
  isExpanded: boolean;
  isInvalid: boolean;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerButton({
  label,
  leading,
  value,
  detail,
  isExpanded,
  isInvalid,
  onPress,
}: PickerButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      aria-expanded={isExpanded}
      accessibilityHint={detail}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={`min-h-12 flex-row items-center gap-3 rounded-field border bg-field px-4 py-2.5 active:opacity-70 ${isInvalid ? 'border-error' : 'border-field'}`}
    >
      <View className="w-5 items-center">{leading}</View>
      <View className="flex-1">
        <AppText variant="title">{value}</AppText>
        {detail !== undefined && (
          <AppText variant="label" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      <Icon name={isExpanded ? 'unfold-less' : 'unfold-more'} size={20} color={colors.secondary} />
    </Pressable>
  );
}
