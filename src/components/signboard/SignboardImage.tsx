import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BowlRecord } from '../../domain/bowlRecord';
import { getShop } from '../../domain/catalog';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { Signboard } from './Signboard';
import { useSignboardCaption } from './SignboardCaption';

const IMAGE_EDGE_DP = 432;
const FOOTER_HEIGHT_DP = 64;
const CAPTION_HEIGHT_DP = 32;

/** The image has a fixed size, so its text ignores the phone's text size. */
const FOOTER_TEXT_PROPS = { allowFontScaling: false, color: 'signboard' } as const;

interface SignboardImageProps {
  record: BowlRecord;
  ref: Ref<View>;
}

/** The square view that is captured for sharing. */
export function SignboardImage({ record, ref }: SignboardImageProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getShopName } = useFormatters();
  const caption = useSignboardCaption(record);
  const footerHeight = FOOTER_HEIGHT_DP + (caption === null ? 0 : CAPTION_HEIGHT_DP);

  const footer = (
    <View className="justify-center gap-0.5 px-4" style={{ height: footerHeight }}>
      {caption !== null && (
        <AppText {...FOOTER_TEXT_PROPS} variant="chart" numberOfLines={2}>
          {caption}
        </AppText>
      )}
      <AppText
        {...FOOTER_TEXT_PROPS}
        variant="title"
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {getShopName(getShop(record.shopId))}
      </AppText>
      <View className="flex-row justify-between">
        <AppText {...FOOTER_TEXT_PROPS} variant="label">
          {formatDate(record.servedAt, 'date')}
        </AppText>
        <AppText {...FOOTER_TEXT_PROPS} variant="label" weight="semibold">
          {t('common.appName')}
        </AppText>
      </View>
    </View>
  );

  return (
    // view-shot needs an opaque view that Android does not flatten.
    <View
      ref={ref}
      collapsable={false}
      className="bg-signboard"
      style={{ width: IMAGE_EDGE_DP, height: IMAGE_EDGE_DP }}
    >
      <Signboard
        order={record}
        width={IMAGE_EDGE_DP}
        height={IMAGE_EDGE_DP - footerHeight}
        footer={footer}
      />
    </View>
  );
}
