import { useInfiniteQuery } from '@tanstack/react-query';

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

/** Loads a list of `{ items, nextCursor }` pages. `data` is the items so far; pass `loadMore` to a List. */
export function usePagedQuery({ queryKey, fetchPage }) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  return { ...query, loadMore };
}
