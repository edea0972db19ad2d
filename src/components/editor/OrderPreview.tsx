import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { BowlFormValues } from '../../domain/bowlForm';
import type { Order } from '../../domain/bowlRecord';
import { describeOrder } from '../../i18n/describeOrder';
import { Signboard } from '../signboard/Signboard';
import { AppText } from '../ui/AppText';
import { FieldLabel } from '../ui/FieldLabel';

/** In a smaller window the preview is compact, to leave room for the fields. */
const MIN_WINDOW_SIZE_DP = { width: 360, height: 720 };
const SIGNBOARD_SIZE_DP = { width: 116, height: 124 };
const COMPACT_SIGNBOARD_SIZE_DP = { width: 80, height: 88 };

function selectOrder(values: BowlFormValues): Order {
  const { noodleAmount, firm, light, lessOil, callGarlic, callVeg, callFat, callSeasoning } =
    values;
  return { noodleAmount, firm, light, lessOil, callGarlic, callVeg, callFat, callSeasoning };
}

/** The live signboard. Its description and then `children` are shown beside it. */
export function OrderPreview({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const order = useWatch({ compute: selectOrder });
  const { width, height } = useWindowDimensions();
  const isCompact = width < MIN_WINDOW_SIZE_DP.width || height < MIN_WINDOW_SIZE_DP.height;
  return (
    <View className="flex-row gap-3 pb-3">
      <View className="justify-center">
        <Signboard order={order} {...(isCompact ? COMPACT_SIGNBOARD_SIZE_DP : SIGNBOARD_SIZE_DP)} />
      </View>
      <View className="flex-1 justify-between">
        <View aria-hidden className="gap-1 pt-1">
          {!isCompact && <FieldLabel label={t('editor.yourCall')} />}
          <AppText variant="label" numberOfLines={isCompact ? 2 : 3}>
            {describeOrder(order, t)}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}
