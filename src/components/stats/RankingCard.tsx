import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LogSummary } from '../../domain/logSummary';
import { MIN_RANKED_VISIT_COUNT, rankShops, TOP_RANK_TITLES } from '../../domain/ranking';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { RankingRow } from './RankingRow';
import { RankPlate } from './RankPlate';

const COLLAPSED_ROW_COUNT = 5;

function VacantRanks({ rankedCount }: { rankedCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-3 rounded-item bg-group p-4">
      <View className="flex-row gap-2">
        {TOP_RANK_TITLES.slice(rankedCount).map((title) => (
          <RankPlate key={title} isVacant rank={{ title }} />
        ))}
      </View>
      <AppText color="secondary" className="text-center">
        {t('stats.ranking.rule', { minimum: MIN_RANKED_VISIT_COUNT })}
      </AppText>
    </View>
  );
}

interface RankingCardProps {
  summary: LogSummary;
  onCollapse: () => void;
}

export function RankingCard({ summary, onCollapse }: RankingCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const ranking = rankShops(summary);
  const shopCount = ranking.length;
  const visibleRanking = isExpanded ? ranking : ranking.slice(0, COLLAPSED_ROW_COUNT);

  function toggleExpansion(): void {
    if (isExpanded) onCollapse();
    setIsExpanded(!isExpanded);
  }

  return (
    <Card
      title={t('stats.ranking.title')}
      caption={shopCount > 0 ? t('stats.ranking.meanScore') : undefined}
    >
      {shopCount > 0 && (
        <View className="gap-2.5">
          {visibleRanking.map((rankedShop) => (
            <RankingRow key={rankedShop.shop.id} rankedShop={rankedShop} />
          ))}
        </View>
      )}
      {shopCount < TOP_RANK_TITLES.length && <VacantRanks rankedCount={shopCount} />}
      {shopCount > COLLAPSED_ROW_COUNT && (
        <Chip
          label={
            isExpanded ? t('stats.ranking.showFewer') : t('stats.ranking.showAll', { shopCount })
          }
          trailingIcon={isExpanded ? 'expand-less' : 'expand-more'}
          onPress={toggleExpansion}
          className="-my-1"
        />
      )}
    </Card>
  );
}
