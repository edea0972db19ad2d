import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Order } from '../../domain/bowlRecord';
import type { Size } from '../../domain/signboardLayout';
import { describeOrder } from '../../i18n/describeOrder';
import { SignboardGlyphs } from './SignboardGlyphs';

interface SignboardProps extends Size {
  order: Order;
  /** Shown on a black band at the bottom of the frame. It adds to `height`. */
  footer?: ReactNode;
}

export function Signboard({ order, width, height, footer }: SignboardProps): ReactElement {
  const { t } = useTranslation();
  const longEdge = Math.max(width, height);
  const margin = Math.round(3 + longEdge / 90);
  const borderWidth = longEdge > 200 ? 3 : 2;
  const padding = Math.round(longEdge / 22);
  const inset = 2 * (margin + borderWidth + padding);

  return (
    <View
      accessible
      role="img"
      aria-label={t('signboard.label', { description: describeOrder(order, t) })}
      className="bg-signboard"
      style={{ width, padding: margin, borderRadius: margin * 2.5 }}
    >
      <View
        className="overflow-hidden bg-onSignboard"
        style={{ padding: borderWidth, borderRadius: margin * 1.5 }}
      >
        <View
          className="bg-signboard"
          style={{ padding, borderRadius: margin * 1.5 - borderWidth }}
        >
          <SignboardGlyphs order={order} width={width - inset} height={height - inset} />
        </View>
        {footer}
      </View>
    </View>
  );
}
