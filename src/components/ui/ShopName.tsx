import type { ReactElement } from 'react';
import { View } from 'react-native';

import { splitShopName } from '../../domain/shopName';
import type { TextVariant } from '../../theme/typography';
import { AppText } from './AppText';

/** A name that does not fit on one line wraps before its branch name. */
export function ShopName({ name, variant }: { name: string; variant: TextVariant }): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap gap-x-1">
      {splitShopName(name).map((namePart) => (
        <AppText key={namePart} variant={variant} className="shrink">
          {namePart}
        </AppText>
      ))}
    </View>
  );
}
