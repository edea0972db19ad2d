import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Text } from 'react-native-svg';

import type { Order } from '../../domain/bowlRecord';
import { layoutSignboard, type Size } from '../../domain/signboardLayout';
import { colors } from '../../theme/tokens';
import { SIGNBOARD_FONT_FAMILY } from '../../theme/typography';

/** The distance from the centre of a Japanese em square to its baseline. */
const BASELINE_OFFSET_EM = 0.38;

export function SignboardGlyphs({ order, width, height }: Size & { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { glyphs, rule } = layoutSignboard(order, t('signboard.noCall'), { width, height });
  return (
    <Svg width={width} height={height}>
      {glyphs.map(({ text, x, y, fontSize, isRotated }, index) => (
        <Text
          key={`${index}-${text}`}
          x={x}
          y={y + fontSize * BASELINE_OFFSET_EM}
          transform={isRotated ? `rotate(90 ${x} ${y})` : undefined}
          textAnchor="middle"
          fontFamily={SIGNBOARD_FONT_FAMILY}
          fontSize={fontSize}
          fill={colors.onSignboard}
        >
          {text}
        </Text>
      ))}
      {rule && (
        <Line
          x1={rule.x}
          x2={rule.x}
          y1={rule.top}
          y2={rule.bottom}
          stroke={colors.onSignboard}
          strokeWidth={Math.max(1, rule.thickness)}
        />
      )}
    </Svg>
  );
}
