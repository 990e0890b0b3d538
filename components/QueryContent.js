import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** Renders a query's error or loading state, or calls children with its data. Loaded data outlasts a failed refresh. */
export function QueryContent({ query, skeletonRowCount, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton rowCount={skeletonRowCount} />
  );
}
