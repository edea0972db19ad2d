import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasPendingRemoval } from '../../hooks/usePublishing';
import { Notice } from '../ui/Notice';

/** Online, a removal completes within this time, and the notice would only flicker. */
const NOTICE_DELAY_MS = 1_000;

function DelayedNotice({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <Notice
      icon="schedule"
      title={t('publishing.removalTitle')}
      message={t('publishing.removalMessage')}
      className={className}
    />
  );
}

export function PendingRemovalNotice({ className }: { className?: string }): ReactElement | null {
  return useHasPendingRemoval() ? <DelayedNotice className={className} /> : null;
}
