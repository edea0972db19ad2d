import type { ReactElement } from 'react';

import { ListOnlyLayout } from '../components/map/ListOnlyLayout';
import { MapLayout } from '../components/map/MapLayout';
import { QueryContent } from '../components/ui/QueryContent';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { useLogSummary } from '../hooks/useRecords';
import { useServiceContext } from '../hooks/useServiceContext';

export function MapScreen(): ReactElement {
  const { MapView } = useServiceContext();
  const summaryQuery = useLogSummary();

  return (
    <Screen isTab>
      <QueryContent
        query={summaryQuery}
        placeholder={
          <Skeleton blockHeights={[48, 40, 800]} className="flex-1 overflow-hidden px-5 pt-3" />
        }
      >
        {(summary) =>
          MapView ? (
            <MapLayout MapView={MapView} summary={summary} />
          ) : (
            <ListOnlyLayout summary={summary} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
