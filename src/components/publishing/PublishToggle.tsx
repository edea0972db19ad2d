import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isFromEarlierDay } from '../../domain/publishing';
import { useJapanDate } from '../../hooks/useCurrentDate';
import { SwitchRow } from '../ui/SwitchRow';
import { PublishConsent } from './PublishConsent';

interface PublishToggleProps {
  servedAt: string;
  /** Whether the saved record already has a post. */
  hasPost: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function PublishToggle({
  servedAt,
  hasPost,
  value,
  onChange,
}: PublishToggleProps): ReactElement {
  const { t } = useTranslation();
  const japanDate = useJapanDate();
  const isDisabled = !hasPost && isFromEarlierDay(servedAt, japanDate);
  return (
    <PublishConsent onConsent={() => onChange(true)}>
      {(requestConsent) => (
        <SwitchRow
          label={t('publishing.toggle')}
          description={isDisabled ? t('publishing.todayOnlyHint') : undefined}
          value={value && !isDisabled}
          isDisabled={isDisabled}
          onChange={(isOn) => (isOn ? requestConsent() : onChange(false))}
        />
      )}
    </PublishConsent>
  );
}
