import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogSummary } from '../../domain/logSummary';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Legend } from './Legend';

export function LegendButton({ summary }: { summary: LogSummary }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="info-outline"
        label={t('map.legend.title')}
        onPress={() => setIsVisible(true)}
      />
      <Sheet
        isVisible={isVisible}
        title={t('map.legend.title')}
        onClose={() => setIsVisible(false)}
      >
        <Legend summary={summary} />
      </Sheet>
    </>
  );
}
