import { QueryClient } from '@tanstack/react-query';

/** A request is always attempted, and not retried: a failed query is fetched again when the socket reconnects. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
  });
}
