import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../ui/AppText';
import { type BarSegment, layoutBar, sumSegments } from './barLayout';

const PLOT_HEIGHT_DP = 112;
/** Stops the first bowl from filling the whole height. */
const MIN_AXIS_MAXIMUM = 3;
const MAX_LABEL_FONT_SCALE = 1.3;

interface BarColumn {
  key: string;
  axisLabel: string;
  accessibilityLabel: string;
  /** From top to bottom. */
  segments: BarSegment[];
}

interface BarProps {
  segments: BarSegment[];
  width: number;
  heightPerUnit: number;
}

function Bar({ segments, width, heightPerUnit }: BarProps): ReactElement {
  const total = sumSegments(segments);
  if (total === 0)
    return <View className="mb-0.5 h-1 rounded-full bg-selected" style={{ width }} />;

  const layout = layoutBar(segments, heightPerUnit);
  return (
    <View className="items-center gap-1">
      <AppText
        variant="chart"
        weight="semibold"
        font="figure"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        // Tabular digits are so wide that the totals of adjacent months would touch.
        style={{ fontVariant: ['proportional-nums'] }}
      >
        {total}
      </AppText>
      <Svg width={width} height={layout.height}>
        {layout.rectangles.map(({ color, y, height }) => (
          <Rect key={color} y={y} width={width} height={height} rx={4} fill={color} />
        ))}
      </Svg>
    </View>
  );
}

interface BarChartProps {
  columns: BarColumn[];
  barWidth: number;
}

/** Stacked bars with their totals. A screen reader reads one column at a time. */
export function BarChart({ columns, barWidth }: BarChartProps): ReactElement {
  const totals = columns.map((column) => sumSegments(column.segments));
  const heightPerUnit = PLOT_HEIGHT_DP / Math.max(MIN_AXIS_MAXIMUM, ...totals);
  return (
    <View className="-mx-1 flex-row">
      {columns.map(({ key, axisLabel, accessibilityLabel, segments }) => (
        <View
          key={key}
          accessible
          role="img"
          aria-label={accessibilityLabel}
          className="flex-1 items-center justify-end gap-1.5"
        >
          <Bar segments={segments} width={barWidth} heightPerUnit={heightPerUnit} />
          <AppText variant="chart" color="secondary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {axisLabel}
          </AppText>
        </View>
      ))}
    </View>
  );
}
