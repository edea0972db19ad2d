import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playHaptic } from '../../platform/haptics';
import { timings } from '../../theme/motion';
import { AppText } from './AppText';

const THUMB_TRAVEL_DP = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A label and a switch that form one touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL_DP : 0, timings.short) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <AppText weight="semibold" color={isDisabled ? 'placeholder' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="label" color="placeholder">
            {description}
          </AppText>
        )}
      </View>
      <View
        className={`h-7 w-12 items-start rounded-full p-1 ${value ? 'bg-primary' : 'bg-outline'}`}
        style={{ opacity: isDisabled ? 0.4 : 1 }}
      >
        <Animated.View style={thumbStyle}>
          <View className={`h-5 w-5 rounded-full ${value ? 'bg-onPrimary' : 'bg-secondary'}`} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
