import type { ReactNode } from 'react';

import { isGoneError } from '../api/errors';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

/** The part of a query hook's result, or of a paged list, that `QueryView` reads. */
export interface QueryResult<Data> {
  /** Unlike `data`, this never holds the result for earlier arguments, such as another workspace. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  emptyState?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error, empty or content state. A failed refetch keeps the data. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  isEmpty,
  emptyState,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { currentData, error, isFetching, refetch } = query;
  if (currentData !== undefined && !isGoneError(error)) {
    return isEmpty?.(currentData) ? emptyState : children(currentData);
  }
  if (error === undefined) return skeleton;
  return <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />;
}
