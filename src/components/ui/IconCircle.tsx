import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  diameter?: number;
  color?: string;
}

export function IconCircle({ icon, diameter = 40, color }: IconCircleProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full bg-field"
      style={{ width: diameter, height: diameter }}
    >
      <Icon name={icon} size={diameter / 2} color={color} />
    </View>
  );
}
