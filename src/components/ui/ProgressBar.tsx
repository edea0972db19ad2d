import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { timings } from '../../theme/motion';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percent = useDerivedValue(() => withTiming(fraction * 100, timings.long));
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className="overflow-hidden rounded-full bg-selected"
    >
      <Animated.View style={fillStyle}>
        <View className="h-1.5 rounded-full bg-primary" />
      </Animated.View>
    </View>
  );
}
