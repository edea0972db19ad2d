import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PIN_DIAMETER_DP } from '../../domain/shopClusters';
import { colors } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const SELECTED_PIN_DIAMETER_DP = 46;

interface PinFrameProps {
  fillColor: string;
  borderColor: string;
  isSelected?: boolean;
  children: ReactNode;
}

function PinFrame({ fillColor, borderColor, isSelected, children }: PinFrameProps): ReactElement {
  const diameter = isSelected ? SELECTED_PIN_DIAMETER_DP : PIN_DIAMETER_DP;
  return (
    <View
      aria-hidden
      className="rounded-full border-primary bg-background p-0.5"
      style={{ width: diameter, height: diameter, borderWidth: isSelected ? 3 : 0 }}
    >
      <View
        className="flex-1 items-center justify-center rounded-full border-2"
        style={{ backgroundColor: fillColor, borderColor }}
      >
        {children}
      </View>
    </View>
  );
}

interface ShopPinProps {
  color: string;
  isVisited: boolean;
  isSelected?: boolean;
}

/** Filled when visited, outlined otherwise. */
export function ShopPin({ color, isVisited, isSelected }: ShopPinProps): ReactElement {
  return (
    <PinFrame
      fillColor={isVisited ? color : colors.background}
      borderColor={color}
      isSelected={isSelected}
    >
      <Icon
        name="ramen-dining"
        size={isSelected ? 20 : 16}
        color={isVisited ? colors.onPrimary : color}
      />
    </PinFrame>
  );
}

interface ClusterPinProps {
  shopCount: number;
  isSelected?: boolean;
}

export function ClusterPin({ shopCount, isSelected }: ClusterPinProps): ReactElement {
  return (
    <PinFrame fillColor={colors.outline} borderColor={colors.placeholder} isSelected={isSelected}>
      <AppText
        variant="control"
        weight="bold"
        font="figure"
        color="primary"
        allowFontScaling={false}
      >
        {shopCount}
      </AppText>
    </PinFrame>
  );
}
