import { ApiError } from "@cropmark/contract/http/errors";
import { getSuccessStatus, type Route } from "@cropmark/contract/http/route";
import { routes } from "@cropmark/contract/route-table";
import { attemptAsync } from "es-toolkit";
import { type RequestHandler, Router } from "express";
import type { Knex } from "knex";
import { reloadCaller } from "../access/authenticate.ts";
import { SYSTEM_ACTOR } from "../access/callers.ts";
import { type AccessMode, authorizeCaller } from "../access/policy.ts";
import type { Services } from "../services.ts";
import { runOrReplay } from "../writes/receipts.ts";
import { runWrite } from "../writes/run-write.ts";
import type { Write } from "../writes/write.ts";
import { authenticateRequest } from "./authenticate-request.ts";
import { limitGuestWrites } from "./guest-write-limit.ts";
import type { RouteHandler, WriteRouteOptions } from "./handlers.ts";
import { readIdempotency } from "./idempotency.ts";
import { parseRequest } from "./parse-request.ts";
import { readJsonBody } from "./read-json-body.ts";

const ROUTER_METHODS = {
  GET: "get",
  POST: "post",
  PUT: "put",
  PATCH: "patch",
  DELETE: "delete",
} as const;

function createRequestHandler(services: Services, handler: RouteHandler): RequestHandler {
  const route: Route = routes[handler.name];
  const { access } = route;

  return async (httpRequest, httpResponse) => {
    httpResponse.setHeader("Cache-Control", "no-store");
    // The body is read first, so that a slow one cannot outlast its caller's access.
    const [bodyError] = route.body
      ? await attemptAsync(() => readJsonBody(httpRequest, httpResponse))
      : [];
    const caller = await authenticateRequest(services, httpRequest, route);
    if (bodyError) throw bodyError;
    const input = parseRequest(route, httpRequest);
    const idempotency = readIdempotency(services, { route, request: httpRequest, caller });
    const clientAddress = httpRequest.ip ?? "";

    async function authorize(database: Knex, mode: AccessMode): Promise<unknown> {
      const isResourceRoute = caller !== null && typeof access === "object";
      const id = String(input.params?.id);
      const grant = isResourceRoute
        ? await authorizeCaller(database, { caller, access, id, mode })
        : null;
      return { caller, grant, clientAddress, ...input };
    }

    /** An empty response reveals nothing, and its own write may have ended the caller's access. */
    async function authorizeReplay(failure: unknown): Promise<void> {
      if (!caller && failure instanceof ApiError && failure.code === "link_inactive") throw failure;
      if (route.response) await authorize(services.database, "read");
    }

    async function runAuthorizedWrite(
      operation: (write: Write, request: unknown) => Promise<unknown>,
      { appendOnly = false, lockProject = !appendOnly }: WriteRouteOptions = {},
    ): Promise<unknown> {
      // An upload can take minutes, during which its credential may end.
      if (caller && route.rawBodyType) await reloadCaller(services.database, caller);
      if (caller?.kind === "guest") await limitGuestWrites(services, { caller, clientAddress });
      const mode = lockProject ? "lockingWrite" : "write";
      return runWrite(
        services,
        { actor: caller ?? SYSTEM_ACTOR, idempotency, appendOnly },
        async (write) => operation(write, await authorize(write.database, mode)),
      );
    }

    const exchange = {
      httpRequest,
      httpResponse,
      authorize: () => authorize(services.database, route.method === "GET" ? "read" : "write"),
      runWrite: runAuthorizedWrite,
    };

    const result = await runOrReplay(
      services,
      idempotency && { ...idempotency, authorizeReplay },
      () => handler.handle(services, exchange),
    );
    await handler.waitForJob?.(services, result);

    if (route.rawResponseType) return;
    httpResponse.status(getSuccessStatus(route));
    // Parsing drops every field that the contract does not declare, so a row cannot leak a column.
    if (route.response) httpResponse.json(route.response.parse(result));
    else httpResponse.end();
  };
}

export function createApiRouter(services: Services, handlers: RouteHandler[]): Router {
  const router = Router();
  for (const handler of handlers) {
    const { method, path }: Route = routes[handler.name];
    router[ROUTER_METHODS[method]](path, createRequestHandler(services, handler));
  }
  router.use((request) => {
    throw new ApiError({
      code: "not_found",
      message: `There is no ${request.method} route at this path`,
    });
  });
  return router;
}
