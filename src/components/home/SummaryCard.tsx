import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DIRECT_SHOPS } from '../../domain/catalog';
import type { LogSummary } from '../../domain/logSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { Figure } from '../ui/Figure';
import { ProgressRing } from '../ui/ProgressRing';

const MAX_RING_DIAMETER_DP = 108;
const RING_WINDOW_WIDTH_FRACTION = 0.28;

export function SummaryCard({ summary }: { summary: LogSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatKilograms } = useFormatters();
  const { width } = useWindowDimensions();
  const noodleWeight = formatKilograms(summary.noodleGrams);
  // The weight is the longest of the three values.
  const characterCount = noodleWeight.length;
  return (
    <View className="flex-row items-center rounded-card bg-card px-1 py-4">
      <Figure
        value={formatInteger(summary.bowlCount)}
        label={t('home.summary.bowls', { count: summary.bowlCount })}
        characterCount={characterCount}
        className="flex-1"
      />
      <ProgressRing
        fraction={summary.visitedDirectCount / DIRECT_SHOPS.length}
        diameter={Math.min(MAX_RING_DIAMETER_DP, Math.round(width * RING_WINDOW_WIDTH_FRACTION))}
      >
        <Figure
          value={`${summary.visitedDirectCount}/${DIRECT_SHOPS.length}`}
          label={t('bowl.shopKind.direct')}
          characterCount={characterCount}
        />
      </ProgressRing>
      <Figure value={noodleWeight} label={t('home.summary.estimated')} className="flex-1" />
    </View>
  );
}
