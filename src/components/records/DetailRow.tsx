import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';

interface DetailRowProps {
  label: string;
  value: string;
  /** Dims a value that is unset or the default. */
  isMuted?: boolean;
  dotColor?: string;
}

export function DetailRow({ label, value, isMuted, dotColor }: DetailRowProps): ReactElement {
  return (
    <View accessible className="flex-row justify-between gap-4">
      <AppText color="secondary">{label}</AppText>
      <View className="flex-1 flex-row items-center justify-end gap-2">
        {dotColor !== undefined && <ColorDot color={dotColor} />}
        <AppText
          weight={isMuted ? 'regular' : 'semibold'}
          color={isMuted ? 'placeholder' : 'text'}
          className="shrink text-right"
        >
          {value}
        </AppText>
      </View>
    </View>
  );
}
