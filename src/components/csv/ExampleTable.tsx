import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getShop, ORIGIN_SHOP_ID } from '../../domain/catalog';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';

const COLUMN_CLASSES = ['flex-[5]', 'flex-[5]', 'flex-[3]'];

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactElement {
  return (
    <View className={`flex-row gap-2 px-4 py-3 ${isHeader ? 'bg-field' : 'bg-group'}`}>
      {cells.map((cell, index) => (
        <AppText
          key={cell}
          weight={isHeader ? 'semibold' : 'regular'}
          color={isHeader ? 'text' : 'secondary'}
          className={COLUMN_CLASSES[index]}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
}

export function ExampleTable(): ReactElement {
  const { t } = useTranslation();
  const { getShopShortName } = useFormatters();
  return (
    <View
      accessible
      role="img"
      aria-label={t('csv.introduction.tableLabel')}
      className="gap-px overflow-hidden rounded-item bg-divider"
    >
      <TableRow
        isHeader
        cells={[t('csv.introduction.dateHeader'), t('bowl.fields.shopId'), t('bowl.fields.score')]}
      />
      <TableRow cells={['2024/5/3', getShopShortName(getShop(ORIGIN_SHOP_ID)), '5']} />
      <TableRow cells={['2024/6/1', getShopShortName(getShop('jiro-meguro')), '4']} />
    </View>
  );
}
