import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';

import { getShop, getShopColor, ORIGIN_SHOP_ID } from '../../domain/catalog';
import type { TreeNode } from '../../domain/lineageTree';
import { splitShopName } from '../../domain/shopName';
import { useFormatters } from '../../hooks/useFormatters';
import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { getMaxLabelFontScale } from './treeStyle';

interface ShopNodeProps {
  node: TreeNode;
  onOpenShop: (shopId: string) => void;
}

export function ShopNode({ node: { shop, isVisited }, onOpenShop }: ShopNodeProps): ReactElement {
  const { t } = useTranslation();
  const { getShopShortName } = useFormatters();
  const { width: windowWidth } = useWindowDimensions();
  const shopName = getShopShortName(shop);
  const isOrigin = shop.id === ORIGIN_SHOP_ID;
  const textColor = isVisited ? 'onPrimary' : 'placeholder';
  const parentHint = shop.parentShopId
    ? t('lineage.parentHint', { shopName: getShopShortName(getShop(shop.parentShopId)) })
    : undefined;

  return (
    <Pressable
      role="button"
      aria-label={t(isVisited ? 'shop.visitedLabel' : 'shop.notVisitedLabel', { shopName })}
      accessibilityHint={isOrigin ? t('lineage.origin') : parentHint}
      onPress={() => onOpenShop(shop.id)}
      className={`min-h-12 justify-center border active:opacity-70 ${isOrigin ? 'self-center rounded-full px-8 py-2.5' : 'rounded-card px-2 py-1.5'}`}
      style={{
        backgroundColor: isVisited ? getShopColor(shop) : colors.group,
        borderColor: isVisited ? getShopColor(shop) : colors.outline,
      }}
    >
      {isOrigin && (
        <AppText variant="label" color={textColor} className="text-center">
          {t('lineage.origin')}
        </AppText>
      )}
      <AppText
        variant={isOrigin ? 'title' : 'label'}
        weight="semibold"
        color={textColor}
        maxFontSizeMultiplier={getMaxLabelFontScale(windowWidth)}
        className="text-center"
      >
        {isVisited && (
          <>
            <Icon name="check" size={12} color={colors.onPrimary} />{' '}
          </>
        )}
        {splitShopName(shopName).join('\n')}
      </AppText>
    </Pressable>
  );
}
