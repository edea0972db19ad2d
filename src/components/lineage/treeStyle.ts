import type { ViewStyle } from 'react-native';

import type { TreeSide } from '../../domain/lineageTree';
import { MAX_FONT_SCALE } from '../../theme/typography';

export const INDENT_DP = 12;
export const LINE_WIDTH_DP = 2;
/** The distance from the centre of the trunk to the header of a branch. */
export const TRUNK_GAP_DP = 14;
/** The padding and indentation beside the label of the most deeply nested node. */
const MAX_LABEL_INSET_DP = 80;
/** The width that such a label needs at font scale 1. */
const MIN_LABEL_WIDTH_DP = 80;

/** Connectors are drawn for the right side of the trunk, and mirrored for the left. */
export const CONNECTOR_STYLES: Record<TreeSide, ViewStyle> = {
  left: { right: 0, transform: [{ scaleX: -1 }] },
  right: { left: 0 },
};

/** Returns the distance from the trunk to a row's content. A branch's header is at `level` 0. */
export function getIndent(level: number): number {
  return TRUNK_GAP_DP + level * INDENT_DP;
}

export function getIndentStyle(side: TreeSide, level: number): ViewStyle {
  return side === 'left' ? { paddingRight: getIndent(level) } : { paddingLeft: getIndent(level) };
}

/** Limits labels to a size at which no word breaks. Pinching enlarges them further. */
export function getMaxLabelFontScale(windowWidth: number): number {
  const labelWidth = windowWidth / 2 - MAX_LABEL_INSET_DP;
  return Math.min(Math.max(labelWidth / MIN_LABEL_WIDTH_DP, 1), MAX_FONT_SCALE);
}
