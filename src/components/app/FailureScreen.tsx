import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';

interface FailureScreenProps {
  cause: 'databaseTooNew' | 'databaseUnavailable' | 'unexpectedError';
  onRetry: () => void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t(`startup.${cause}.title`)}
        message={t(`startup.${cause}.message`)}
        onRetry={onRetry}
      />
    </Screen>
  );
}
