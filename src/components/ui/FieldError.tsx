import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="label" color="error">
      {message}
    </AppText>
  );
}
