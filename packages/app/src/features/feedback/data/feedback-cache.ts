import type { ApiClient } from "@cropmark/client/api-client";
import type { Annotation, Comment, Message } from "@cropmark/contract/feedback/schemas";
import type { List } from "@cropmark/contract/http/pagination";
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";
import { countBy } from "es-toolkit/array";
import { defineQuery, getListKey, getQueryKey } from "@/data/queries";
import { getRouteKey } from "@/data/query-keys";

type CommentPages = InfiniteData<List<Comment>>;

async function waitForFetch(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await Promise.allSettled([queryClient.getQueryCache().find({ queryKey })?.promise]);
}

/** A fetch in flight may predate the change, so `update` runs again after it and must be idempotent. */
function patchQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  function applyUpdate(): void {
    queryClient.setQueryData<Data>(queryKey, (data) => data && update(data));
  }
  applyUpdate();
  if (queryClient.isFetching({ queryKey }))
    void waitForFetch(queryClient, queryKey).then(applyUpdate);
}

function replaceMessage<Item extends Message>(items: Item[], message: Item): Item[] {
  return items.map((item) => (item.id === message.id ? message : item));
}

export function hasMessage(items: Message[], id: string): boolean {
  return items.some((item) => item.id === id);
}

function upsertMessage<Item extends Message>(items: Item[], message: Item): Item[] {
  return hasMessage(items, message.id) ? replaceMessage(items, message) : [...items, message];
}

function mapPages(
  data: CommentPages,
  mapItems: (items: Comment[], pageIndex: number) => Comment[],
): CommentPages {
  const pages = data.pages.map((page, index) => ({ ...page, items: mapItems(page.items, index) }));
  return { ...data, pages };
}

function upsertDiscussionThread(data: CommentPages, comment: Comment): CommentPages {
  const newestCreatedAt = data.pages[0]?.items[0]?.createdAt ?? "";
  return mapPages(data, (items, pageIndex) =>
    pageIndex === 0 && comment.createdAt > newestCreatedAt
      ? [comment, ...items]
      : replaceMessage(items, comment),
  );
}

export function storeAnnotation(queryClient: QueryClient, annotation: Annotation): void {
  const queryKey = getListKey("listAnnotations", { params: { id: annotation.versionId } }, "whole");
  patchQuery<Annotation[]>(queryClient, queryKey, (items) => upsertMessage(items, annotation));
}

export function storeComment(queryClient: QueryClient, comment: Comment): void {
  const { id, threadId } = comment;
  const params = { id: comment.projectId };
  if (threadId === id) {
    const queryKey = getListKey("listDiscussionThreads", { params }, "pages");
    patchQuery<CommentPages>(queryClient, queryKey, (data) =>
      upsertDiscussionThread(data, comment),
    );
    queryClient.setQueryData(getQueryKey("getComment", { params: { id } }), comment);
  } else {
    const queryKey = getListKey("listComments", { params, query: { threadId } }, "whole");
    patchQuery<Comment[]>(queryClient, queryKey, (items) => upsertMessage(items, comment));
  }
}

/** Fetches one annotation into its list, which may hold thousands. Refetches the list on failure. */
export async function refreshAnnotation(
  { queryClient, api }: { queryClient: QueryClient; api: ApiClient },
  id: string,
): Promise<void> {
  const query = defineQuery(api, "getAnnotation", { params: { id } });
  await waitForFetch(queryClient, query.queryKey);
  try {
    storeAnnotation(
      queryClient,
      await queryClient.fetchQuery({ ...query, staleTime: 0, gcTime: 0 }),
    );
  } catch {
    await queryClient.invalidateQueries({ queryKey: getRouteKey("listAnnotations") });
  }
}

/** Clears the unread state of `messages`, and lowers the unread reply counts of their threads. */
export function storeReadMarks(queryClient: QueryClient, messages: (Annotation | Comment)[]): void {
  const readIds = new Set(messages.map(({ id }) => id));
  const readReplyCounts: Partial<Record<string, number>> = countBy(messages, (message) =>
    "threadId" in message && message.threadId !== message.id ? message.threadId : "",
  );

  function applyReadMarks<Item extends Message>(item: Item): Item {
    const readReplyCount = readReplyCounts[item.id] ?? 0;
    if (!readIds.has(item.id) && readReplyCount === 0) return item;
    return {
      ...item,
      isUnread: item.isUnread && !readIds.has(item.id),
      unreadReplyCount: Math.max(0, item.unreadReplyCount - readReplyCount),
    };
  }

  for (const name of ["listAnnotations", "listComments"] as const) {
    queryClient.setQueriesData<Message[]>({ queryKey: getRouteKey(name) }, (items) =>
      items?.map(applyReadMarks),
    );
  }
  queryClient.setQueriesData<CommentPages>(
    { queryKey: getRouteKey("listDiscussionThreads") },
    (data) => data && mapPages(data, (items) => items.map(applyReadMarks)),
  );
}
