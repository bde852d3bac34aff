import type { ApiClient } from "@cropmark/client/api-client";
import { MAX_LIST_LIMIT } from "@cropmark/contract/http/pagination";
import type { Board, Column } from "@cropmark/contract/projects/board";
import type { ProjectFilters } from "@cropmark/contract/projects/schemas";
import {
  keepPreviousData,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useApi } from "@/data/data-context";
import { getQueryKey } from "@/data/queries";
import { useIsOnline } from "@/features/offline/use-is-online";
import { appendPage } from "./column-updates";

const PAGE_SIZE = 25;

interface ColumnExtension {
  column: Column;
  filters: ProjectFilters;
  minCardCount: number;
  signal?: AbortSignal;
}

function getBoardKey(workspaceId: string, filters: ProjectFilters): QueryKey {
  return getQueryKey("getBoard", { params: { id: workspaceId }, query: filters });
}

/** Loads further pages until `column` has `minCardCount` cards or ends. */
async function extendColumn(api: ApiClient, extension: ColumnExtension): Promise<Column> {
  const { filters, minCardCount, signal } = extension;
  let { column } = extension;
  while (column.nextCursor !== null && column.items.length < minCardCount) {
    const limit = Math.min(minCardCount - column.items.length, MAX_LIST_LIMIT);
    const input = { params: { id: column.stage.id }, query: { ...filters, limit } };
    const page = await api.listPage("listCards", input, { cursor: column.nextCursor, signal });
    column = appendPage(column, page);
  }
  return column;
}

/** All columns share one cache entry, so a card that moves is never in two of them or in none. */
export function useBoard(workspaceId: string, filters: ProjectFilters): UseQueryResult<Board> {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const queryKey = getBoardKey(workspaceId, filters);

  function getLoadedCardCount({ stage }: Column): number {
    const columns = queryClient.getQueryData<Board>(queryKey)?.columns;
    return columns?.find((column) => column.stage.id === stage.id)?.items.length ?? 0;
  }

  /** A refetch loads as many cards as are already shown, which keeps the scroll position. */
  async function fetchBoard({ signal }: { signal: AbortSignal }): Promise<Board> {
    const input = { params: { id: workspaceId }, query: { ...filters, limit: PAGE_SIZE } };
    const board = await api.call("getBoard", input, { signal });
    const columns = board.columns.map((column) =>
      extendColumn(api, { column, filters, signal, minCardCount: getLoadedCardCount(column) }),
    );
    return { columns: await Promise.all(columns) };
  }

  return useQuery({
    queryKey,
    queryFn: fetchBoard,
    // Offline, the previous results would stay on screen as if they matched the new filters.
    placeholderData: isOnline ? keepPreviousData : undefined,
    // A board that another screen covers refetches once on return, not after every event.
    subscribed: useIsFocused(),
  });
}

/** Adds the next page of cards to a column of the board that `useBoard` caches. */
export function useNextCardPage(filters: ProjectFilters): UseMutationResult<Column, Error, Column> {
  const api = useApi();
  const queryClient = useQueryClient();

  function storeColumn(extended: Column, { stage, nextCursor }: Column): void {
    queryClient.setQueryData<Board>(
      getBoardKey(stage.workspaceId, filters),
      (board) =>
        board && {
          // If a refetch has changed the cursor meanwhile, the page no longer follows on.
          columns: board.columns.map((column) =>
            column.nextCursor === nextCursor ? appendPage(column, extended) : column,
          ),
        },
    );
  }

  return useMutation({
    mutationFn: (column: Column) =>
      extendColumn(api, { column: { ...column, items: [] }, filters, minCardCount: PAGE_SIZE }),
    onSuccess: storeColumn,
  });
}
