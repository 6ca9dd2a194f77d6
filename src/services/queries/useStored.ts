import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { STORED } from './queryClient';

const PAGE_SIZE = 20;

export type PageRange = { limit: number; offset: number };

export function useStored<T>(key: readonly unknown[], read: () => Promise<T>, enabled = true) {
  return useQuery({ queryKey: [STORED, ...key], queryFn: read, enabled });
}

/** A long list, read a page at a time so that opening it costs the same at any length. */
export function useStoredPages<T>(
  key: readonly unknown[],
  readPage: (range: PageRange) => Promise<T[]>,
  enabled = true,
) {
  const query = useInfiniteQuery({
    queryKey: [STORED, ...key],
    queryFn: ({ pageParam }) => readPage({ limit: PAGE_SIZE, offset: pageParam }),
    enabled,
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });
  const readMore = () => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };
  return { query, readMore };
}
