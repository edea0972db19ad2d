import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import { colors } from '../../theme/tokens';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control that contains an icon carries the accessibility label. */
export function Icon({ name, size = 24, color = colors.text }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={color} />;
}
