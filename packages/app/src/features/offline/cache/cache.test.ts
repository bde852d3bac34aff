import { ConnectionError } from "@cropmark/client/errors";
import { createLinkInactiveError, createNotFoundError } from "@cropmark/contract/http/errors";
import { dehydrate, hydrate, QueryClient } from "@tanstack/react-query";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { watchAccessLoss } from "./access-loss";
import { serializeCache } from "./serialize-cache";

function serializeClient(queryClient, maxLength) {
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: () => true });
  return serializeCache({ timestamp: 0, buster: "", clientState }, maxLength);
}

function restoreClient(json) {
  const queryClient = new QueryClient();
  hydrate(queryClient, JSON.parse(json).clientState);
  return queryClient;
}

function listCachedData(queryClient) {
  return queryClient.getQueriesData({}).flatMap(([, data]) => (data === undefined ? [] : [data]));
}

function failQuery(queryClient, queryKey, error) {
  return queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(error) });
}

function createWatchedClient() {
  const queryClient = new QueryClient();
  const onAccessLoss = vi.fn();
  watchAccessLoss(queryClient, onAccessLoss);
  queryClient.setQueryData(["getProject"], "project");
  queryClient.setQueryData(["listAnnotations"], "annotations");
  return { queryClient, onAccessLoss };
}

test("the stored cache never exceeds its limit", () => {
  fc.assert(
    fc.property(
      fc.array(fc.string({ unit: "binary" })),
      fc.integer({ min: 100, max: 3_000 }),
      (values, maxLength) => {
        const queryClient = new QueryClient();
        values.forEach((value, index) => queryClient.setQueryData([index], value));
        expect(serializeClient(queryClient, maxLength).length).toBeLessThanOrEqual(maxLength);
      },
    ),
  );
});

test("the least recently fetched query is dropped first", () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(["older"], "a".repeat(1_000), { updatedAt: 1 });
  queryClient.setQueryData(["newer"], "b".repeat(1_000), { updatedAt: 2 });

  expect(listCachedData(restoreClient(serializeClient(queryClient, 2_000)))).toEqual([
    "b".repeat(1_000),
  ]);
});

test("the board outlasts newer queries", () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(["getBoard"], "a".repeat(1_000), { updatedAt: 1 });
  queryClient.setQueryData(["newer"], "b".repeat(1_000), { updatedAt: 2 });

  expect(listCachedData(restoreClient(serializeClient(queryClient, 2_000)))).toEqual([
    "a".repeat(1_000),
  ]);
});

test("data whose refetch lost the connection is restored without the error", async () => {
  const { queryClient } = createWatchedClient();
  await failQuery(queryClient, ["getProject"], new ConnectionError());

  expect(
    restoreClient(serializeClient(queryClient, 2_000)).getQueryState(["getProject"]),
  ).toMatchObject({ data: "project", error: null });
});

test.each([createNotFoundError(), createLinkInactiveError()])(
  "a $status for cached data erases the cache",
  async (error) => {
    const { queryClient, onAccessLoss } = createWatchedClient();
    await failQuery(queryClient, ["getProject"], error);

    expect(listCachedData(queryClient)).toEqual([]);
    expect(onAccessLoss).toHaveBeenCalledOnce();
  },
);

test("a 404 for something never loaded leaves the cache alone", async () => {
  const { queryClient } = createWatchedClient();
  await failQuery(queryClient, ["getVersion"], createNotFoundError());

  expect(listCachedData(queryClient)).toEqual(["project", "annotations"]);
});

test("removal from a workspace erases the cache", () => {
  const { queryClient, onAccessLoss } = createWatchedClient();
  queryClient.setQueryData(["listWorkspaces"], [{ id: "first" }]);
  queryClient.setQueryData(["listWorkspaces"], [{ id: "second" }]);

  expect(queryClient.getQueryData(["getProject"])).toBeUndefined();
  expect(onAccessLoss).toHaveBeenCalledOnce();
});
