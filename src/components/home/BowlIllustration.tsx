import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '../../theme/tokens';

export function BowlIllustration(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={168} height={168} viewBox="0 0 168 168">
        <Circle cx={84} cy={84} r={84} fill={colors.card} />
        <G fill="none" strokeLinecap="round" strokeWidth={4}>
          <Path
            d="M62 66c-7-9 7-13 0-23M84 62c-7-9 7-16 0-27M106 66c-7-9 7-13 0-23"
            stroke={colors.outline}
          />
          <Path d="M28 80l112-6M28 80l112 3" stroke={colors.placeholder} />
        </G>
        <Path d="M36 88h96c0 20-12 34-29 40v7H65v-7c-17-6-29-20-29-40z" fill={colors.text} />
        <Path
          d="M49 107v-9h10v9h10v-9h10v9h10v-9h10v9h10v-9h10v9"
          fill="none"
          stroke={colors.card}
          strokeWidth={2.5}
        />
      </Svg>
    </View>
  );
}
