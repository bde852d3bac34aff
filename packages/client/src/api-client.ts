import { ApiError } from "@cropmark/contract/http/errors";
import { type List, MAX_LIST_LIMIT } from "@cropmark/contract/http/pagination";
import { IDEMPOTENCY_HEADER, type Route } from "@cropmark/contract/http/route";
import { type RouteName, routes } from "@cropmark/contract/route-table";
import type { Credentials } from "./credentials.ts";
import { parseResponse } from "./response.ts";
import type {
  ListItem,
  ListRouteName,
  RequestParts,
  RouteInput,
  RouteOutput,
  UploadRouteName,
} from "./route-types.ts";
import { buildRouteUrl } from "./route-url.ts";
import { sendWithTimeout, type TimeoutOptions } from "./timeout.ts";
import type {
  FileSource,
  HttpRequest,
  HttpResponse,
  Transport,
  UploadFile,
  UploadProgress,
} from "./transport.ts";

interface CallOptions extends TimeoutOptions {
  /** The write's uuid, and the id of the record that it creates. Generated when left out. */
  idempotencyKey?: string;
}

interface UploadOptions extends CallOptions {
  onProgress?: (progress: UploadProgress) => void;
}

interface UploadParts<Source> {
  file: UploadFile<Source>;
  fields?: Record<string, string>;
}

/** Every method rejects with an ApiError, TimeoutError, ConnectionError or CancelledError. */
export interface ApiClient<Source = FileSource> {
  call: <Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    options?: CallOptions,
  ) => Promise<RouteOutput<Name>>;
  upload: <Name extends UploadRouteName>(
    name: Name,
    input: RouteInput<Name> & UploadParts<Source>,
    options?: UploadOptions,
  ) => Promise<RouteOutput<Name>>;
  listPage: <Name extends ListRouteName>(
    name: Name,
    input: RouteInput<Name>,
    options: TimeoutOptions & { cursor: string | null },
  ) => Promise<List<ListItem<Name>>>;
  /** Follows `nextCursor` to the end of the list. */
  listAll: <Name extends ListRouteName>(
    name: Name,
    input: RouteInput<Name>,
    options?: TimeoutOptions,
  ) => Promise<ListItem<Name>[]>;
}

interface ApiClientOptions<Source> {
  /** The server's address without a trailing slash, such as `https://proofs.example.com`. */
  serverUrl: string;
  transport: Transport<Source>;
  createId: () => string;
  credentials?: Credentials;
  /** Observes each refusal before it is thrown to the caller. */
  onRefusal?: (error: ApiError) => void;
}

export function createApiClient<Source>(
  clientOptions: ApiClientOptions<Source>,
): ApiClient<Source> {
  const { serverUrl, transport, createId, credentials, onRefusal } = clientOptions;

  function sendOnce(
    request: Omit<HttpRequest, "signal">,
    { body, file, fields }: RequestParts & Partial<UploadParts<Source>>,
    options: UploadOptions,
  ): Promise<HttpResponse> {
    return sendWithTimeout((signal, restartTimer) => {
      if (!file) return transport.send({ ...request, signal, body: JSON.stringify(body) });
      return transport.upload({
        ...request,
        signal,
        file,
        // A phone names the file part after its cached copy, so the real name goes in a field.
        fields: { ...fields, fileName: file.name },
        onProgress(progress) {
          restartTimer();
          options.onProgress?.(progress);
        },
      });
    }, options);
  }

  async function retryAfterRenewal<Output>(
    attempt: (token: string | null | undefined) => Promise<Output>,
  ): Promise<Output> {
    const token = credentials?.getToken();
    try {
      return await attempt(token);
    } catch (error) {
      const isTokenRejected = error instanceof ApiError && error.code === "unauthenticated";
      if (!token || !isTokenRejected || !(await credentials?.renewToken?.(token))) throw error;
      return attempt(credentials?.getToken());
    }
  }

  async function callRoute<Output>(
    name: RouteName,
    input: RequestParts & Partial<UploadParts<Source>>,
    options: UploadOptions = {},
  ): Promise<Output> {
    const route: Route = routes[name];
    const { method } = route;
    const url = serverUrl + buildRouteUrl(route, input);
    const baseHeaders: Record<string, string> = {};
    if (method !== "GET") baseHeaders[IDEMPOTENCY_HEADER] = options.idempotencyKey ?? createId();
    if (input.body !== undefined) baseHeaders["Content-Type"] = "application/json";

    try {
      return await retryAfterRenewal(async (token) => {
        const headers = token ? { ...baseHeaders, Authorization: `Bearer ${token}` } : baseHeaders;
        return parseResponse<Output>(await sendOnce({ method, url, headers }, input, options));
      });
    } catch (error) {
      if (error instanceof ApiError) onRefusal?.(error);
      throw error;
    }
  }

  function listPage<Item>(
    name: RouteName,
    input: RequestParts,
    { cursor, ...options }: TimeoutOptions & { cursor: string | null },
  ): Promise<List<Item>> {
    return callRoute(name, { ...input, query: { ...input.query, cursor } }, options);
  }

  async function listAll<Item>(
    name: RouteName,
    input: RequestParts,
    options?: TimeoutOptions,
  ): Promise<Item[]> {
    const pageInput = { ...input, query: { limit: MAX_LIST_LIMIT, ...input.query } };
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
      const page: List<Item> = await listPage(name, pageInput, { ...options, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor !== null);
    return items;
  }

  return { call: callRoute, upload: callRoute, listPage, listAll };
}
