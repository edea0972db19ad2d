import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { playHaptic } from '../../platform/haptics';
import { timings } from '../../theme/motion';
import { AppText } from './AppText';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbIndex = useDerivedValue(() => withTiming(selectedIndex, timings.short));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${thumbIndex.get() * 100}%` }],
  }));

  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-field">
      <Animated.View
        style={[
          { position: 'absolute', top: 0, bottom: 0, width: `${100 / options.length}%` },
          thumbStyle,
        ]}
      >
        <View className="m-[3px] flex-1 rounded-full bg-primary" />
      </Animated.View>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            className="min-h-12 flex-1 items-center justify-center px-1.5 py-1 active:opacity-70"
          >
            <AppText
              variant="control"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'onPrimary' : 'secondary'}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
