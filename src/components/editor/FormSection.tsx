import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';

interface FormSectionProps {
  title: string;
  /** Shown at the end of the title row. */
  hint?: string;
  children: ReactNode;
}

export function FormSection({ title, hint, children }: FormSectionProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText variant="label" color="placeholder">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
