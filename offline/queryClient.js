import { QueryClient } from '@tanstack/react-query';

/** A request is always attempted, and not retried: a failed query is fetched again when the socket reconnects. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
  });
}

/**
 * Refetches the queries that match filters. A running request is not cancelled, or a steady stream of events would
 * starve a slow report. Its response may predate the event, so that query is fetched once more afterwards.
 */
export async function invalidateQueries(queryClient, filters) {
  const runningQueries = queryClient.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' });
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  const predicate = (query) => runningQueries.includes(query);
  await queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
}
