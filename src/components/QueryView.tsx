import type { ReactNode } from 'react';
import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** The part of a TanStack Query result that selects a state. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the error, loading or content state of `query`. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryViewProps<Data>) {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <>{query.data === undefined ? skeleton : children(query.data)}</>;
}
