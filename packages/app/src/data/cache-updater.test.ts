import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createCacheUpdater } from "./cache-updater";
import { getRouteKey } from "./query-keys";

const FETCH_DURATION_MS = 40;
const RULES = [
  {
    types: ["project.moved"],
    getStaleKeys: ({ projectId }) => [getRouteKey("getProject", projectId)],
  },
];

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Observes a query whose data is the server's revision at the moment that its fetch started. */
function observeProject() {
  const server = { revision: 0, fetchCount: 0 };
  const queryClient = new QueryClient();
  const observer = new QueryObserver(queryClient, {
    queryKey: getRouteKey("getProject", "label"),
    queryFn() {
      server.fetchCount += 1;
      return new Promise((resolve) => setTimeout(resolve, FETCH_DURATION_MS, server.revision));
    },
  });
  observer.subscribe(() => {});
  const updater = createCacheUpdater({ queryClient, createdAt: Date.now() }, RULES);

  function changeProject(message?) {
    server.revision += 1;
    updater.onMessage({ type: "project.moved", projectId: "label", ...message });
  }
  async function getSettledRevision() {
    await vi.advanceTimersByTimeAsync(1_000);
    return observer.getCurrentResult().data;
  }
  return { server, updater, changeProject, getSettledRevision };
}

test("a change during the first fetch is not lost", async () => {
  const { changeProject, getSettledRevision } = observeProject();

  changeProject();

  expect(await getSettledRevision()).toBe(1);
});

test("a burst of 100 changes causes two refetches", async () => {
  const { server, changeProject, getSettledRevision } = observeProject();
  await getSettledRevision();
  server.fetchCount = 0;

  for (let count = 0; count < 100; count += 1) {
    changeProject();
    await vi.advanceTimersByTimeAsync(1);
  }

  expect(await getSettledRevision()).toBe(100);
  expect(server.fetchCount).toBe(2);
});

test.each([{ projectId: "poster" }, { type: "comment.created" }])(
  "a message with %j refetches nothing",
  async (message) => {
    const { changeProject, getSettledRevision } = observeProject();

    changeProject(message);

    expect(await getSettledRevision()).toBe(0);
  },
);

test("a resync fetches a change whose message was missed", async () => {
  const { server, updater, getSettledRevision } = observeProject();
  await getSettledRevision();
  server.revision = 7;

  updater.onResync();

  expect(await getSettledRevision()).toBe(7);
});

test("a resync for the time before the cache existed refetches nothing", async () => {
  const staleBefore = Date.now() - 1;
  const { server, updater, getSettledRevision } = observeProject();

  updater.onResync(staleBefore);

  await getSettledRevision();
  expect(server.fetchCount).toBe(1);
});
