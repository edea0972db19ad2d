import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  /** The height of each block that the loaded content will occupy. */
  blockHeights: readonly number[];
  className?: string;
}

export function Skeleton({ blockHeights, className = '' }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        className={`gap-3 ${className}`}
      >
        {blockHeights.map((height, index) => (
          <View key={index} className="rounded-item bg-card" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}
