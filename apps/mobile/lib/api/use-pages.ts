import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';

export type Pages<Item> = ReturnType<typeof usePages<Item>>;

export function usePages<Item>(
  queryKey: unknown[],
  loadPage: (
    cursor?: string
  ) => Promise<{ items: Item[]; nextCursor: string | null }>
) {
  const queries = useQueryClient();
  const {
    data,
    error,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });

  // A refetch asks again for every page that is kept, one after another.
  const keepFirstPage = () =>
    queries.setQueryData<InfiniteData<unknown>>(queryKey, (kept) =>
      kept && kept.pages.length > 1
        ? { pages: kept.pages.slice(0, 1), pageParams: [''] }
        : undefined
    );
  const onLeave = useEffectEvent(keepFirstPage);
  useEffect(() => () => void onLeave(), []);

  return {
    /** Undefined until the first page has arrived. */
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    hasMore: hasNextPage,
    // A list reports its end only once, so a refetch under way has to give way.
    loadMore: () => void fetchNextPage({ cancelRefetch: !isFetchingNextPage }),
    reload() {
      keepFirstPage();
      return refetch();
    },
  };
}
