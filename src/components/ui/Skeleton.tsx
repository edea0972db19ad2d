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
/** A lower block stands for a control, and has no lines of text. */
const MIN_CARD_HEIGHT_DP = 96;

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
          <View key={index} className="rounded-item bg-card" style={{ height }}>
            {height >= MIN_CARD_HEIGHT_DP && (
              <View className="gap-3 p-5">
                <View className="h-4 w-2/5 rounded-full bg-selected" />
                <View className="h-3 w-3/5 rounded-full bg-field" />
              </View>
            )}
          </View>
        ))}
      </View>
    </Animated.View>
  );
}
