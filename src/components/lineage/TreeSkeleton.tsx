import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../ui/Skeleton';

const BRANCH_BLOCK_HEIGHTS = [36, 48, 48, 36, 48, 48, 48, 36, 48, 48];

export function TreeSkeleton(): ReactElement {
  return (
    <View className="flex-1 gap-6 overflow-hidden px-3 pt-2">
      <Skeleton blockHeights={[60]} className="w-40 self-center" />
      <View aria-hidden className="flex-row gap-7">
        <View className="flex-1">
          <Skeleton blockHeights={BRANCH_BLOCK_HEIGHTS} />
        </View>
        <View className="flex-1 pt-6">
          <Skeleton blockHeights={BRANCH_BLOCK_HEIGHTS} />
        </View>
      </View>
    </View>
  );
}
