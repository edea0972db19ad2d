import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { playHaptic } from '../../platform/haptics';
import { timings } from '../../theme/motion';
import { AppText } from './AppText';

function Thumb({ index, segmentCount }: { index: number; segmentCount: number }): ReactElement {
  const animatedIndex = useDerivedValue(() => withTiming(index, timings.short));
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${animatedIndex.get() * 100}%` }],
  }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', top: 0, bottom: 0, width: `${100 / segmentCount}%` },
        animatedStyle,
      ]}
    >
      <View className="m-[3px] flex-1 rounded-full bg-primary" />
    </Animated.View>
  );
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  /** `null` selects no segment. */
  value: Value | null;
  /** Also called when the selected segment is pressed again. */
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-field">
      {selectedIndex >= 0 && <Thumb index={selectedIndex} segmentCount={options.length} />}
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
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
              // With large text a label shrinks rather than breaking inside a word.
              adjustsFontSizeToFit={fontScale > 1}
              numberOfLines={option.label.split(' ').length}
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
