import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../ui/SwitchRow';

interface PublishToggleProps {
  servedAt: string;
  /** Whether the saved record already has a post. */
  hasPost: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function PublishToggle({ value, onChange }: PublishToggleProps): ReactElement {
  const { t } = useTranslation();
  return <SwitchRow label={t('publishing.toggle')} value={value} onChange={onChange} />;
}
