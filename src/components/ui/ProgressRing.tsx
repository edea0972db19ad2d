import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../theme/tokens';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  diameter: number;
  strokeWidth?: number;
  /** Centred in the ring. States the progress for screen readers. */
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  diameter,
  strokeWidth = 7,
  children,
}: ProgressRingProps): ReactElement {
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View className="items-center justify-center" style={{ width: diameter, height: diameter }}>
      <View aria-hidden className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circleProps} stroke={colors.selected} />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
