import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TreeSection } from '../../domain/lineageTree';
import { LineageBranch } from './LineageBranch';

/** The right side starts lower, so that the branches alternate along the trunk. */
const SIDES = [
  { side: 'left', className: 'pt-5' },
  { side: 'right', className: 'pt-11' },
] as const;

function Trunk({ isDashed }: { isDashed: boolean }): ReactElement {
  // iOS dashes a border only when all four sides have one, so the other three are clipped.
  return (
    <View className="absolute inset-y-0 left-1/2 -ml-0.5 w-1 overflow-hidden">
      <View
        className={`-my-1 w-4 flex-1 border-4 border-outline ${isDashed ? 'border-dashed' : ''}`}
      />
    </View>
  );
}

interface LineageSectionProps {
  section: TreeSection;
  hasDashedTrunk?: boolean;
  onOpenShop: (shopId: string) => void;
}

export function LineageSection({
  section,
  hasDashedTrunk = false,
  onOpenShop,
}: LineageSectionProps): ReactElement {
  return (
    <View className="flex-row">
      <Trunk isDashed={hasDashedTrunk} />
      {SIDES.map(({ side, className }) => (
        <View key={side} className={`w-1/2 gap-5 pb-6 ${className}`}>
          {section[side].map((branch) => (
            <LineageBranch
              key={branch.lineage.id}
              branch={branch}
              side={side}
              onOpenShop={onOpenShop}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
