import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    // iOS has no live regions.
    if (message !== undefined && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);

  if (message === undefined) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="label" color="error">
      {message}
    </AppText>
  );
}
