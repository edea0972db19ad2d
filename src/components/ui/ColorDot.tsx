import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ColorDot({ color }: { color: string }): ReactElement {
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />;
}
