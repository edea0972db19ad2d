import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface FieldLabelProps {
  label: string;
  /** Shown at the end of the row, such as the current value or a character count. */
  accessory?: ReactNode;
}

export function FieldLabel({ label, accessory }: FieldLabelProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <AppText variant="label" weight="semibold" color="secondary" className="shrink">
        {label}
      </AppText>
      {accessory}
    </View>
  );
}
