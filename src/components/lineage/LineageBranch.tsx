import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TreeBranch, TreeSide } from '../../domain/lineageTree';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { HeaderConnector, RowConnector } from './Connectors';
import { ShopNode } from './ShopNode';
import { getIndentStyle } from './treeStyle';

const TINT_ALPHA_HEX = '26';

function BranchHeader({ branch }: { branch: TreeBranch }): ReactElement {
  const { t } = useTranslation();
  const { getLineageName } = useFormatters();
  const { lineage, rows, visitedCount } = branch;
  const lineageName = getLineageName(lineage);
  const textStyle = { color: lineage.color };
  return (
    // The opaque background hides the connector behind the translucent tint.
    <View
      accessible
      role="heading"
      aria-label={t('lineage.branchLabel', { lineageName, visitedCount, shopCount: rows.length })}
      className="overflow-hidden rounded-field bg-background"
    >
      <View
        className="flex-row flex-wrap justify-between gap-x-1 px-2.5 py-2.5"
        style={{ backgroundColor: `${lineage.color}${TINT_ALPHA_HEX}` }}
      >
        <AppText variant="label" weight="semibold" className="shrink" style={textStyle}>
          {lineageName}
        </AppText>
        <AppText variant="label" weight="bold" font="figure" style={textStyle}>
          {visitedCount}/{rows.length}
        </AppText>
      </View>
    </View>
  );
}

interface LineageBranchProps {
  branch: TreeBranch;
  side: TreeSide;
  onOpenShop: (shopId: string) => void;
}

export function LineageBranch({ branch, side, onOpenShop }: LineageBranchProps): ReactElement {
  const { color } = branch.lineage;
  const headerLine = branch.visitedCount > 0 ? 'visited' : 'unvisited';
  return (
    <View>
      <View className="py-1" style={getIndentStyle(side, 0)}>
        <HeaderConnector state={headerLine} side={side} color={color} />
        <BranchHeader branch={branch} />
      </View>
      {branch.rows.map((row) => (
        <View
          key={row.shop.id}
          className="py-1"
          style={getIndentStyle(side, row.passingLines.length)}
        >
          <RowConnector row={row} side={side} color={color} />
          <ShopNode node={row} onOpenShop={onOpenShop} />
        </View>
      ))}
    </View>
  );
}
