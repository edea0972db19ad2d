import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { LineState, TreeRow, TreeSide } from '../../domain/lineageTree';
import { colors } from '../../theme/tokens';
import { CONNECTOR_STYLES, getIndent, INDENT_DP, LINE_WIDTH_DP, TRUNK_GAP_DP } from './treeStyle';

// A row's height depends on how its label wraps. Straight lines are therefore views, which
// stretch without being measured, and only the curves are SVG.

const ELBOW_SIZE_DP = 9;
const ELBOW_PATH = 'M1 0 Q1 8 9 8';
const FORK_HEIGHT_DP = 32;
const FORK_PATH = 'M0 0 Q1 30 14 30';

function getLineColor(state: LineState, lineageColor: string): string {
  return state === 'visited' ? lineageColor : colors.outline;
}

/** Where two lines coincide, the visited one is drawn on top. */
function getLinePosition(state: LineState, level: number): { left: number; zIndex: number } {
  return {
    left: getIndent(level) + INDENT_DP - ELBOW_SIZE_DP,
    zIndex: state === 'visited' ? 1 : 0,
  };
}

interface LineProps {
  state: LineState;
  level: number;
  color: string;
}

function VerticalLine({
  state,
  level,
  color,
  top,
}: LineProps & { top: 0 | '50%' }): ReactElement | null {
  if (state === 'absent') return null;
  const backgroundColor = getLineColor(state, color);
  return (
    <View
      className="absolute bottom-0"
      style={{ ...getLinePosition(state, level), top, width: LINE_WIDTH_DP, backgroundColor }}
    />
  );
}

function Elbow({ state, level, color }: LineProps): ReactElement {
  const lineColor = getLineColor(state, color);
  return (
    <View className="absolute bottom-1/2 top-0" style={getLinePosition(state, level)}>
      <View className="flex-1" style={{ width: LINE_WIDTH_DP, backgroundColor: lineColor }} />
      <Svg width={ELBOW_SIZE_DP} height={ELBOW_SIZE_DP}>
        <Path d={ELBOW_PATH} stroke={lineColor} strokeWidth={LINE_WIDTH_DP} fill="none" />
      </Svg>
    </View>
  );
}

interface ConnectorProps {
  side: TreeSide;
  /** The lineage's colour. */
  color: string;
}

/** Joins a shop's node to its parent and its children. */
export function RowConnector({
  row,
  side,
  color,
}: ConnectorProps & { row: TreeRow }): ReactElement {
  const level = row.passingLines.length;
  return (
    <View
      aria-hidden
      className="absolute inset-y-0 z-0"
      style={[CONNECTOR_STYLES[side], { width: getIndent(level + 1) }]}
    >
      {row.passingLines.map((state, index) => (
        <VerticalLine key={index} state={state} level={index} color={color} top={0} />
      ))}
      <Elbow state={row.parentLine} level={level - 1} color={color} />
      <VerticalLine state={row.childLine} level={level} color={color} top="50%" />
    </View>
  );
}

/** Joins a branch's header to the trunk and to its first row. */
export function HeaderConnector({
  state,
  side,
  color,
}: ConnectorProps & { state: LineState }): ReactElement {
  return (
    <View
      aria-hidden
      className="absolute inset-y-0 z-0"
      style={[CONNECTOR_STYLES[side], { width: getIndent(1) }]}
    >
      <View className="absolute bottom-1/2 left-0">
        <Svg width={TRUNK_GAP_DP} height={FORK_HEIGHT_DP}>
          <Path d={FORK_PATH} stroke={getLineColor(state, color)} strokeWidth={3} fill="none" />
        </Svg>
      </View>
      <VerticalLine state={state} level={0} color={color} top="50%" />
    </View>
  );
}
