import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Coordinates } from '../../../src/domain/catalog';
import { PIN_DIAMETER_DP } from '../../../src/domain/shopClusters';
import { getViewportPoint, type Viewport } from './viewport';

const MARGIN_DP = PIN_DIAMETER_DP / 2;

function isWithinLength(offset: number, length: number): boolean {
  return offset > -MARGIN_DP && offset < length + MARGIN_DP;
}

interface MapOverlayProps {
  viewport: Viewport;
  position: Coordinates;
  children: ReactNode;
}

/** Centers `children` on `position`, and renders nothing outside the viewport. */
export function MapOverlay({ viewport, position, children }: MapOverlayProps): ReactElement | null {
  const { x, y } = getViewportPoint(viewport, position);
  if (!isWithinLength(x, viewport.width) || !isWithinLength(y, viewport.height)) return null;
  return (
    <View className="absolute h-0 w-0 items-center justify-center" style={{ left: x, top: y }}>
      {children}
    </View>
  );
}
