import { hasPermission } from "@cropmark/contract/access/permissions";
import {
  ApiError,
  createForbiddenError,
  createLinkInactiveError,
  createNotFoundError,
} from "@cropmark/contract/http/errors";
import { API_BASE_PATH, getSuccessStatus, IDEMPOTENCY_HEADER } from "@cropmark/contract/http/route";
import { routes } from "@cropmark/contract/route-table";
import { accessHandlers, requireActiveLink } from "./handlers/access.ts";
import { approvalHandlers } from "./handlers/approvals.ts";
import { boardHandlers } from "./handlers/board.ts";
import { feedbackHandlers } from "./handlers/feedback.ts";
import { fileHandlers } from "./handlers/files.ts";
import { createRecords } from "./records.ts";

const handlers = {
  ...accessHandlers,
  ...boardHandlers,
  ...fileHandlers,
  ...feedbackHandlers,
  ...approvalHandlers,
};

const ERRORS_BY_STATUS = {
  401: new ApiError({ code: "unauthenticated", message: "Sign in to continue" }),
  403: createForbiddenError(),
  404: createNotFoundError(),
  409: new ApiError({ code: "conflict", message: "Someone else changed this first" }),
  410: createLinkInactiveError(),
};

function matchRoute(method, pathname) {
  for (const [name, route] of Object.entries(routes)) {
    const pattern = `^${API_BASE_PATH}${route.path.replaceAll(/:(\w+)/g, "(?<$1>[^/]+)")}$`;
    const match = route.method === method && new RegExp(pattern).exec(pathname);
    if (match) return { name, route, params: { ...match.groups } };
  }
  throw new Error(`The route table has no ${method} ${pathname}`);
}

/** A list that the fake does not model is empty. */
function getHandler(name) {
  if (name in handlers) return handlers[name];
  if (name.startsWith("list")) return () => [];
  throw new Error(`test/fake-server/handlers has no handler for ${name}`);
}

function parseInput(schema, value) {
  const { data, error } = schema?.safeParse(value) ?? {};
  if (!error) return data;
  const fields = Object.fromEntries(
    error.issues.map(({ path, message }) => [path.join("."), message]),
  );
  throw new ApiError({ code: "invalid", message: error.issues[0].message, fields });
}

/** Every user owns every workspace. A guest has the permissions of their link. */
function authorize(records, { access }, authorization = "") {
  if (access === "public") return null;
  const caller = records.sessions.find({ token: authorization.replace("Bearer ", "") })?.caller;
  if (!caller) throw ERRORS_BY_STATUS[401];
  const role = caller.link ? `guest_${requireActiveLink(caller.link).permission}` : "owner";
  if (access.permission && !hasPermission(role, access.permission)) throw createForbiddenError();
  return caller;
}

/**
 * An in-memory server behind the app's transport and realtime interfaces. The route table gives it
 * its paths, validation, permissions and response shapes.
 */
export function createFakeServer() {
  const records = createRecords();
  const responsesByKey = new Map();
  /** Maps a route's name to "slow", "unreachable", "lostResponse", 401, 403, 404, 409 or 410. */
  const faults = new Map();
  /** The fake's own failures, such as a missing handler, which the app reports as being offline. */
  const internalErrors = [];

  function runHandler({ name, route, params }, { url, headers, body, fields }) {
    const caller = authorize(records, route, headers.Authorization);
    const key = headers[IDEMPOTENCY_HEADER];
    if (responsesByKey.has(key)) return responsesByKey.get(key);

    const output = getHandler(name)(records, {
      key,
      caller,
      fields,
      params: parseInput(route.params, params),
      query: parseInput(route.query, Object.fromEntries(new URL(url).searchParams)),
      body: parseInput(route.body, body && JSON.parse(body)),
    });
    const content = Array.isArray(output) ? { items: output, nextCursor: null } : output;
    const response = {
      status: getSuccessStatus(route),
      body: JSON.stringify(route.response?.parse(content)) ?? "",
    };
    if (key) responsesByKey.set(key, response);
    return response;
  }

  function createResponse(match, request) {
    try {
      const injectedError = ERRORS_BY_STATUS[faults.get(match.name)];
      if (injectedError) throw injectedError;
      return runHandler(match, request);
    } catch (error) {
      if (!(error instanceof ApiError)) internalErrors.push(`${match.name}: ${error}`);
      const { status = 500, code = "internal", message, fields } = error;
      return { status, body: JSON.stringify({ error: { code, message, fields } }) };
    }
  }

  async function send(request) {
    const match = matchRoute(request.method, new URL(request.url).pathname);
    const fault = faults.get(match.name);
    if (fault === "slow") {
      await new Promise((_resolve, reject) => request.signal.addEventListener("abort", reject));
    }
    if (fault === "unreachable") throw new TypeError("Network request failed");
    const response = createResponse(match, request);
    if (fault === "lostResponse") throw new TypeError("The connection was lost");
    return response;
  }

  const realtime = {
    connect({ onMessage }) {
      records.emitter.on("message", onMessage);
      return () => records.emitter.off("message", onMessage);
    },
    subscribe: () => () => {},
  };

  return {
    records,
    faults,
    internalErrors,
    transport: { send, upload: send },
    createRealtime: () => realtime,
  };
}
