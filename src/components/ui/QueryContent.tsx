import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => Promise<unknown> };
  /** Shown until the first result arrives. */
  placeholder: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or loaded state of a local query. Stale data never hides an error. */
export function QueryContent<Data>({
  query,
  placeholder,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  return query.data === undefined ? placeholder : children(query.data);
}
