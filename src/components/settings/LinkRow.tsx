import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServiceContext } from '../../hooks/useServiceContext';
import { useToast } from '../../hooks/useToast';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface LinkRowProps {
  icon: IconName;
  title: string;
  detail: string;
  url: string;
}

export function LinkRow({ url, ...rowProps }: LinkRowProps): ReactElement {
  const { t } = useTranslation();
  const { linkOpener } = useServiceContext();
  const showToast = useToast();

  function openLink(): void {
    linkOpener.openUrl(url).catch(() => showToast(t('about.linkFailed'), 'error'));
  }

  return <ListRow isExternal onPress={openLink} {...rowProps} />;
}
