import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UnknownShop } from '../../domain/csv/matchShop';
import { useCsvImportPlan } from '../../hooks/useCsv';
import type { CsvFile } from '../../services/csv/pickCsvFile';
import type { CsvImportPlan, ShopChoices } from '../../services/csv/planCsvImport';
import { ShopPickerModal } from '../shopPicker/ShopPickerModal';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { TopBar } from '../ui/TopBar';
import { abbreviateText } from './abbreviateText';
import { buildPreviewItems } from './buildPreviewItems';
import { DiscardChoicesDialog } from './DiscardChoicesDialog';
import { PreviewList } from './PreviewList';
import { PreviewSummary } from './PreviewSummary';

interface CsvPreviewProps {
  file: CsvFile;
  shopChoices: ShopChoices;
  onShopChoicesChange: (shopChoices: ShopChoices) => void;
  onChooseFile: () => void;
  onImport: (plan: CsvImportPlan) => void;
}

/** Does not use `PageLayout`, because a list inside its `ScrollView` would not be virtualized. */
export function CsvPreview({
  file,
  shopChoices,
  onShopChoicesChange,
  onChooseFile,
  onImport,
}: CsvPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planQuery = useCsvImportPlan(file, shopChoices);
  const plan = planQuery.data;
  const items = useMemo(() => (plan ? buildPreviewItems(file, plan) : []), [file, plan]);
  // `key` and `name` outlast `isVisible`, so that the title stays while the modal closes.
  const [picker, setPicker] = useState({ isVisible: false, key: '', name: '' });

  function closePicker(): void {
    setPicker({ ...picker, isVisible: false });
  }

  function skipShop({ key }: UnknownShop): void {
    const remainingChoices = new Map(shopChoices);
    remainingChoices.delete(key);
    onShopChoicesChange(remainingChoices);
  }

  return (
    <Screen>
      <TopBar
        title={t('csv.importTitle')}
        onBack={() => navigation.goBack()}
        actions={
          <IconButton
            icon="folder-open"
            label={t('settings.transfer.chooseOtherFile')}
            onPress={onChooseFile}
          />
        }
      />
      <PreviewList
        header={<PreviewSummary file={file} planQuery={planQuery} />}
        items={items}
        shopChoices={shopChoices}
        onChooseShop={({ key, name }) => setPicker({ isVisible: true, key, name })}
        onSkipShop={skipShop}
      />
      {plan && (
        <View className="border-t border-divider px-5 py-4">
          {plan.newRecords.length + plan.skippedCount > 0 ? (
            <Button
              label={t('csv.preview.importBowls', { count: plan.newRecords.length })}
              isDisabled={plan.newRecords.length === 0}
              isBusy={planQuery.isFetching}
              onPress={() => onImport(plan)}
            />
          ) : (
            <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          )}
        </View>
      )}
      <ShopPickerModal
        isVisible={picker.isVisible}
        title={t('csv.preview.chooseShopFor', { name: abbreviateText(picker.name) })}
        onSelect={(shop) => {
          onShopChoicesChange(new Map(shopChoices).set(picker.key, shop.id));
          closePicker();
        }}
        onClose={closePicker}
      />
      <DiscardChoicesDialog
        hasUnsavedChoices={shopChoices.size > 0 && plan?.newRecords.length !== 0}
      />
    </Screen>
  );
}
