import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineageTreeView } from '../components/lineage/LineageTreeView';
import { type PanZoomHandle, PanZoomView } from '../components/lineage/PanZoomView';
import { TreeSkeleton } from '../components/lineage/TreeSkeleton';
import { FirstBowlPrompt } from '../components/stats/FirstBowlPrompt';
import { AppText } from '../components/ui/AppText';
import { IconButton } from '../components/ui/IconButton';
import { ProgressBar } from '../components/ui/ProgressBar';
import { QueryContent } from '../components/ui/QueryContent';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { DIRECT_SHOPS } from '../domain/catalog';
import { useLogSummary } from '../hooks/useRecords';

export function LineageScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaryQuery = useLogSummary();
  const panZoomRef = useRef<PanZoomHandle>(null);
  const visitedCount = summaryQuery.isSuccess ? summaryQuery.data.visitedDirectCount : null;
  const shopCount = DIRECT_SHOPS.length;

  function openShop(shopId: string): void {
    if (!panZoomRef.current?.isMoving()) navigation.navigate('ShopDetail', { shopId });
  }

  return (
    <Screen isTab>
      <ScreenHeader
        overline={t('common.tabs.Lineage')}
        title={t('lineage.progress.direct', { visitedCount: visitedCount ?? '–', shopCount })}
        action={
          <IconButton
            icon="center-focus-strong"
            label={t('lineage.resetView')}
            isDisabled={!summaryQuery.isSuccess}
            onPress={() => panZoomRef.current?.resetView()}
          />
        }
      />
      <View className="gap-2 px-5 pb-2">
        <ProgressBar
          label={t('lineage.progressLabel')}
          fraction={(visitedCount ?? 0) / shopCount}
        />
        <AppText variant="label" color="placeholder">
          {t('lineage.sourceNote')}
        </AppText>
      </View>
      <QueryContent query={summaryQuery} placeholder={<TreeSkeleton />}>
        {(summary) => (
          <>
            <PanZoomView ref={panZoomRef}>
              <LineageTreeView summary={summary} onOpenShop={openShop} />
            </PanZoomView>
            {summary.bowlCount === 0 && <FirstBowlPrompt message={t('lineage.emptyMessage')} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
