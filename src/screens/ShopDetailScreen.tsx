import type { ReactElement } from 'react';

import { OpeningStatusNotice } from '../components/shop/OpeningStatusNotice';
import { ShopDetails } from '../components/shop/ShopDetails';
import { QueryContent } from '../components/ui/QueryContent';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { TopBar } from '../components/ui/TopBar';
import { getShop } from '../domain/catalog';
import { useFormatters } from '../hooks/useFormatters';
import { useLogSummary } from '../hooks/useRecords';
import type { StackScreenProps } from '../navigation/routes';

export function ShopDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ShopDetail'>): ReactElement {
  const { getShopShortName } = useFormatters();
  const summaryQuery = useLogSummary();
  const shop = getShop(route.params.shopId);

  return (
    <Screen>
      <TopBar title={getShopShortName(shop)} onBack={() => navigation.goBack()} />
      <QueryContent
        query={summaryQuery}
        placeholder={<Skeleton blockHeights={[160, 84, 80, 112]} className="px-5" />}
      >
        {(summary) => (
          <>
            <ShopDetails shop={shop} summary={summary} />
            <OpeningStatusNotice />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
