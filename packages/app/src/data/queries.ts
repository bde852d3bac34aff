import type { ApiClient } from "@cropmark/client/api-client";
import type {
  ListItem,
  ListRouteName,
  ReadRouteName,
  RouteInput,
  RouteOutput,
} from "@cropmark/client/route-types";
import type { List } from "@cropmark/contract/http/pagination";
import {
  type InfiniteData,
  type QueryFunction,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "./data-context";

type QueryOverrides<Data, Selected> = Omit<
  UseQueryOptions<Data, Error, Selected>,
  "queryKey" | "queryFn"
>;

interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn: QueryFunction<Data>;
}

/** The exact key under which `useApiQuery` caches the route's response. */
export function getQueryKey<Name extends ReadRouteName>(
  name: Name,
  input: RouteInput<Name>,
): QueryKey {
  return [name, input];
}

/** The exact key of `useWholeList` ("whole": an array) or `useInfiniteList` ("pages"). */
export function getListKey<Name extends ListRouteName>(
  name: Name,
  input: RouteInput<Name>,
  shape: "whole" | "pages",
): QueryKey {
  return [name, input, shape];
}

/** For `useQueries`, `fetchQuery` and `prefetchQuery`. */
export function defineQuery<Name extends ReadRouteName>(
  api: ApiClient,
  name: Name,
  input: RouteInput<Name>,
): QueryDefinition<RouteOutput<Name>> {
  return {
    queryKey: getQueryKey(name, input),
    queryFn: ({ signal }) => api.call(name, input, { signal }),
  };
}

export function useApiQuery<Name extends ReadRouteName, Selected = RouteOutput<Name>>(
  name: Name,
  input: RouteInput<Name>,
  overrides?: QueryOverrides<RouteOutput<Name>, Selected>,
): UseQueryResult<Selected> {
  const api = useApi();
  return useQuery({ ...defineQuery(api, name, input), ...overrides });
}

/** Loads every page of a list. */
export function useWholeList<Name extends ListRouteName, Selected = ListItem<Name>[]>(
  name: Name,
  input: RouteInput<Name>,
  overrides?: QueryOverrides<ListItem<Name>[], Selected>,
): UseQueryResult<Selected> {
  const api = useApi();
  return useQuery({
    queryKey: getListKey(name, input, "whole"),
    queryFn: ({ signal }) => api.listAll(name, input, { signal }),
    ...overrides,
  });
}

function flattenPages<Item>({ pages }: InfiniteData<List<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Loads a list one page at a time. `data` holds the items of all loaded pages. */
export function useInfiniteList<Name extends ListRouteName>(
  name: Name,
  input: RouteInput<Name>,
  overrides?: Partial<
    UseInfiniteQueryOptions<List<ListItem<Name>>, Error, ListItem<Name>[], QueryKey, string | null>
  >,
): UseInfiniteQueryResult<ListItem<Name>[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: getListKey(name, input, "pages"),
    queryFn: ({ pageParam, signal }) => api.listPage(name, input, { cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...overrides,
  });
}
