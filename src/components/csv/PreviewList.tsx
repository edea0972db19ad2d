import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UnknownShop } from '../../domain/csv/matchShop';
import type { ShopChoices } from '../../services/csv/planCsvImport';
import { SCREEN_PADDING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import type { PreviewItem } from './buildPreviewItems';
import { RejectedRowCard } from './RejectedRowCard';
import { SampleBowlCard } from './SampleBowlCard';
import { UnknownShopCard } from './UnknownShopCard';

interface PreviewListProps {
  header: ReactElement;
  items: PreviewItem[];
  shopChoices: ShopChoices;
  onChooseShop: (unknownShop: UnknownShop) => void;
  onSkipShop: (unknownShop: UnknownShop) => void;
}

export function PreviewList({
  header,
  items,
  shopChoices,
  onChooseShop,
  onSkipShop,
}: PreviewListProps): ReactElement {
  const { t } = useTranslation();

  function renderContent(item: PreviewItem): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <View className="gap-1 pb-1 pt-4">
            <AppText role="heading" variant="title">
              {t(`csv.sections.${item.key}.title`)}
            </AppText>
            <AppText color="secondary">{t(`csv.sections.${item.key}.message`)}</AppText>
          </View>
        );
      case 'unknownShop':
        return (
          <UnknownShopCard
            unknownShop={item.unknownShop}
            chosenShopId={shopChoices.get(item.unknownShop.key)}
            onChoose={() => onChooseShop(item.unknownShop)}
            onSkip={() => onSkipShop(item.unknownShop)}
          />
        );
      case 'rejectedRow':
        return <RejectedRowCard row={item.row} />;
      case 'sample':
        return <SampleBowlCard record={item.record} />;
    }
  }

  return (
    <FlashList
      data={items}
      extraData={shopChoices}
      renderItem={({ item }) => <View className="pb-2">{renderContent(item)}</View>}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // By default the list would scroll when the header grows as the counts load.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING }}
      ListHeaderComponent={header}
    />
  );
}
