import { ConnectionError } from "@cropmark/client/errors";
import { ApiError } from "@cropmark/contract/http/errors";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createOutbox } from "./outbox";
import { createOutboxStorage } from "./outbox-storage";
import { CACHE_KEY_PREFIX } from "./storage-keys";

/** A device's storage, and a server that deduplicates by id. Each outbox opened is one tab. */
function createDevice({ maxKeyCount = Infinity } = {}) {
  const values = new Map();
  const storage = {
    getAllKeys: async () => [...values.keys()].toReversed(),
    getItem: async (key) => values.get(key) ?? null,
    removeItem: async (key) => void values.delete(key),
    async setItem(key, value) {
      if (values.size >= maxKeyCount) throw new Error("The quota is exceeded");
      values.set(key, value);
    },
  };
  const server = { network: "online", receivedIds: new Set(), errorsById: new Map() };

  async function sendItem({ id }) {
    if (server.network === "offline") throw new ConnectionError();
    if (server.errorsById.has(id)) throw server.errorsById.get(id);
    server.receivedIds.add(id);
    if (server.network === "losesResponses") throw new ConnectionError();
  }

  function openOutbox(ownerKey = "server|ana") {
    return createOutbox({ storage: createOutboxStorage(storage, ownerKey), sendItem });
  }
  return { values, server, openOutbox };
}

async function submitComment(outbox, id) {
  await outbox.enqueue({ id, route: "createComment", input: {}, text: `Text of ${id}` });
  await Promise.allSettled([outbox.flush()]);
}

const steps = fc.array(
  fc.record({
    network: fc.constantFrom("online", "offline", "losesResponses"),
    tabIndex: fc.nat(1),
    restarts: fc.boolean(),
  }),
  { maxLength: 12 },
);

test("every item arrives, in its tab's order, across failures, restarts and two tabs", async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (history) => {
      const { values, server, openOutbox } = createDevice();
      const tabs = [openOutbox(), openOutbox()];
      const submittedIds = [];
      for (const [index, { network, tabIndex, restarts }] of history.entries()) {
        server.network = network;
        if (restarts) tabs[tabIndex] = openOutbox();
        await tabs[tabIndex].reload();
        submittedIds.push(`${tabIndex}:${index}`);
        await submitComment(tabs[tabIndex], submittedIds.at(-1));
      }
      server.network = "online";
      await Promise.all(tabs.map((tab) => tab.flush()));

      expect([...server.receivedIds].toSorted(compareTabs)).toEqual(
        submittedIds.toSorted(compareTabs),
      );
      expect(values.size).toBe(0);
    }),
  );
});

function compareTabs(firstId, secondId) {
  return firstId[0] - secondId[0];
}

test("a refused item keeps its text and reason, and does not block the next", async () => {
  const { server, openOutbox } = createDevice();
  const outbox = openOutbox();
  server.errorsById.set("first", new ApiError({ code: "project_archived", message: "Archived" }));
  await submitComment(outbox, "first");
  await submitComment(outbox, "second");

  expect([...server.receivedIds]).toEqual(["second"]);
  expect(await openOutbox().reload()).toMatchObject([
    { text: "Text of first", refusal: "Archived" },
  ]);
});

test.each(["unauthenticated", "rate_limited", "unavailable"])(
  "an item stays pending after the error %s",
  async (code) => {
    const { server, openOutbox } = createDevice();
    const outbox = openOutbox();
    server.errorsById.set("first", new ApiError({ code, message: code }));
    await submitComment(outbox, "first");

    await expect(outbox.flush()).rejects.toMatchObject({ code });
    expect(outbox.store.getState().items).toMatchObject([{ id: "first", refusal: null }]);
  },
);

test.each(["server|sam", "other-server|ana"])(
  "%s never sends another owner's item",
  async (ownerKey) => {
    const { server, openOutbox } = createDevice();
    server.network = "offline";
    await submitComment(openOutbox(), "first");
    server.network = "online";
    await openOutbox(ownerKey).flush();

    expect(server.receivedIds.size).toBe(0);
  },
);

test("full storage evicts the cache to store an item", async () => {
  const { values, server, openOutbox } = createDevice({ maxKeyCount: 1 });
  values.set(`${CACHE_KEY_PREFIX}user`, "{}");
  server.network = "offline";
  await submitComment(openOutbox(), "first");

  expect(await openOutbox().reload()).toMatchObject([{ id: "first" }]);
});
