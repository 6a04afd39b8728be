import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query';
import { useId, useMemo } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { QueryExecutor } from '../data/database';
import type { Page, PageKey } from '../data/paging';

export interface QueryState<Data> {
  /** Undefined until the first read completes. */
  data: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

/** Reads again after every commit, while the screen is focused. `queryKey` must cover the inputs of `query`. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  query: (db: QueryExecutor) => Promise<Data>,
): QueryState<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => database.read(query),
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

/** Reads once per mount, so that a sync never replaces or removes a form that is being edited. */
export function useDatabaseSnapshot<Data>(
  query: (db: QueryExecutor) => Promise<Data>,
): QueryState<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: () => database.read(query),
    staleTime: 'static',
    gcTime: 0,
  });
}

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  loadNextPage?(): void;
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  loadPage: (db: QueryExecutor, before: PageKey | null) => Promise<Page<Item>>,
): PagedQueryState<Item> {
  const { database } = useServices();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => database.read((db) => loadPage(db, pageParam)),
    initialPageParam: null as PageKey | null,
    getNextPageParam: (page) => page.nextKey,
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return { data: items, isError, refetch, loadNextPage };
}
