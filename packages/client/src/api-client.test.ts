import { afterEach, describe, expect, test, vi } from "vitest";
import { createApiClient } from "./api-client.ts";
import { createSessionCredentials } from "./credentials.ts";
import { CancelledError, ConnectionError, TimeoutError } from "./errors.ts";

const FILE = { name: "label.pdf", source: "file:///label.pdf" };

afterEach(() => vi.useRealTimers());

function createResponse(body, status = 200) {
  return { status, body: JSON.stringify(body) };
}

const UNAUTHENTICATED = createResponse(
  { error: { code: "unauthenticated", message: "Sign in" } },
  401,
);

/** Creates a client whose transport records each request and answers with `respond`. */
function createClient(respond, credentials?) {
  const requests = [];
  async function send(request) {
    requests.push(request);
    return respond(request);
  }
  const api = createApiClient({
    serverUrl: "https://proofs.example.com",
    transport: { send, upload: send },
    createId: () => crypto.randomUUID(),
    credentials,
  });
  return { api, requests };
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
}

/** Creates a client whose stored token has expired. `refresh` answers the refresh request. */
function createExpiredClient(
  refresh = () => createResponse({ token: "new", refreshToken: "second" }),
) {
  const store = { session: { token: "expired", refreshToken: "first" } };
  const publicClient = createClient(refresh);
  const credentials = createSessionCredentials({
    getSession: () => store.session,
    setSession: (session) => (store.session = session),
    refreshSession: (refreshToken) =>
      publicClient.api.call("refreshSession", { body: { refreshToken } }),
  });
  const client = createClient(
    ({ headers }) =>
      headers.Authorization === "Bearer new" ? createResponse("ok") : UNAUTHENTICATED,
    credentials,
  );
  return { ...client, store, refreshRequests: publicClient.requests };
}

describe("requests", () => {
  test("parameters and query values are encoded", async () => {
    const { api, requests } = createClient(() => createResponse({}));

    await api.call("listProjects", {
      params: { id: "a/b" },
      query: { q: "#10&1 ü", cursor: undefined },
    });

    expect(requests[0].url).toBe(
      "https://proofs.example.com/api/v1/workspaces/a%2Fb/projects?q=%2310%261%20%C3%BC",
    );
  });

  test("listAll follows the cursor to the last page", async () => {
    const { api } = createClient(({ url }) =>
      createResponse(
        url.includes("cursor=2")
          ? { items: [3], nextCursor: null }
          : { items: [1, 2], nextCursor: "2" },
      ),
    );

    expect(await api.listAll("listWorkspaces", {})).toEqual([1, 2, 3]);
  });
});

describe("errors", () => {
  test("a refusal keeps its code, message and fields", async () => {
    const error = { code: "invalid", message: "name: Too short", fields: { name: "Too short" } };
    const { api } = createClient(() => createResponse({ error }, 400));

    await expect(api.call("getProfile", {})).rejects.toMatchObject({ ...error, status: 400 });
  });

  test.each([
    ["a network failure", () => Promise.reject(new TypeError("fetch failed"))],
    ["a proxy's error page", () => ({ status: 502, body: "<h1>Bad Gateway</h1>" })],
    ["a captive portal", () => ({ status: 200, body: "<h1>Hotel Wi-Fi</h1>" })],
  ])("%s is a ConnectionError", async (_name, respond) => {
    await expect(createClient(respond).api.call("getProfile", {})).rejects.toThrow(ConnectionError);
  });

  test("a call times out after 20 s", async () => {
    vi.useFakeTimers();
    const { api, requests } = createClient(waitForAbort);
    const failure = api.call("getProfile", {}).catch((error) => error);

    await vi.advanceTimersByTimeAsync(19_999);
    expect(requests[0].signal.aborted).toBe(false);
    await vi.advanceTimersByTimeAsync(1);

    expect(await failure).toBeInstanceOf(TimeoutError);
  });

  test("an upload times out only when it stalls", async () => {
    vi.useFakeTimers();
    const { api, requests } = createClient(waitForAbort);
    const failure = api.upload("uploadAvatar", { file: FILE }).catch((error) => error);

    for (const sentBytes of [1, 2, 3]) {
      await vi.advanceTimersByTimeAsync(15_000);
      requests[0].onProgress({ sentBytes, totalBytes: 9 });
    }
    expect(requests[0].signal.aborted).toBe(false);
    await vi.advanceTimersByTimeAsync(20_000);

    expect(await failure).toBeInstanceOf(TimeoutError);
  });

  test("an upload survives a suspension of the app's timers", () => {
    vi.useFakeTimers();
    const { api, requests } = createClient(waitForAbort);
    void api.upload("uploadAvatar", { file: FILE });

    // Fires each overdue timer once, as a phone does on returning to the foreground.
    setInterval.clock.jump(300_000);

    expect(requests[0].signal.aborted).toBe(false);
  });

  test("an aborted upload is a CancelledError", async () => {
    const controller = new AbortController();
    const upload = createClient(waitForAbort).api.upload(
      "uploadAvatar",
      { file: FILE },
      { signal: controller.signal },
    );

    controller.abort();

    await expect(upload).rejects.toThrow(CancelledError);
  });
});

describe("token renewal", () => {
  test("concurrent calls share one refresh", async () => {
    const { api, refreshRequests } = createExpiredClient();

    expect(await Promise.all([api.call("getProfile", {}), api.call("getProfile", {})])).toEqual([
      "ok",
      "ok",
    ]);
    expect(refreshRequests).toHaveLength(1);
  });

  test("the repeated write keeps its Idempotency-Key", async () => {
    const { api, requests } = createExpiredClient();

    await api.call("createWorkspace", { body: { name: "Studio" } });

    const [firstKey, secondKey] = requests.map(({ headers }) => headers["Idempotency-Key"]);
    expect(firstKey).toHaveLength(36);
    expect(secondKey).toBe(firstKey);
  });

  test("a refused refresh ends the session", async () => {
    const { api, store } = createExpiredClient(() => UNAUTHENTICATED);

    await expect(api.call("getProfile", {})).rejects.toMatchObject({ status: 401 });
    expect(store.session).toBeNull();
  });

  test("a refresh that loses its connection keeps the session", async () => {
    const { api, store } = createExpiredClient(() => Promise.reject(new TypeError("fetch failed")));

    await expect(api.call("getProfile", {})).rejects.toThrow(ConnectionError);
    expect(store.session.refreshToken).toBe("first");
  });

  test("a refresh does not undo a sign-out that happened meanwhile", async () => {
    const { api, store } = createExpiredClient(() => {
      store.session = null;
      return createResponse({ token: "new", refreshToken: "second" });
    });

    await expect(api.call("getProfile", {})).rejects.toMatchObject({ status: 401 });
    expect(store.session).toBeNull();
  });

  test("a refused refresh keeps the tokens that another tab stored meanwhile", async () => {
    const { api, store } = createExpiredClient(() => {
      store.session = { token: "new", refreshToken: "third" };
      return UNAUTHENTICATED;
    });

    expect(await api.call("getProfile", {})).toBe("ok");
  });
});
