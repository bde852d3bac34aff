import { ApiError } from "@cropmark/contract/http/errors";
import { getSuccessStatus, type Route } from "@cropmark/contract/http/route";
import { routes } from "@cropmark/contract/route-table";
import { type RequestHandler, Router } from "express";
import type { Knex } from "knex";
import { SYSTEM_ACTOR } from "../access/callers.ts";
import { type AccessMode, authorizeCaller } from "../access/policy.ts";
import type { Services } from "../services.ts";
import { runOrReplay } from "../writes/receipts.ts";
import { runWrite } from "../writes/run-write.ts";
import type { Write } from "../writes/write.ts";
import { authenticateRequest } from "./authenticate-request.ts";
import type { RouteHandler, WriteRouteOptions } from "./handlers.ts";
import { readIdempotency } from "./idempotency.ts";
import { parseRequest } from "./parse-request.ts";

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
    const caller = await authenticateRequest(services, httpRequest, access);
    const input = await parseRequest(route, httpRequest, httpResponse);
    const idempotency = readIdempotency(services, { route, request: httpRequest, caller });

    async function authorize(database: Knex, mode: AccessMode): Promise<unknown> {
      const isResourceRoute = caller !== null && typeof access === "object";
      const id = String(input.params?.id);
      const grant = isResourceRoute
        ? await authorizeCaller(database, { caller, access, id, mode })
        : null;
      return { caller, grant, clientAddress: httpRequest.ip ?? "", ...input };
    }

    function runAuthorizedWrite(
      operation: (write: Write, request: unknown) => Promise<unknown>,
      { appendOnly = false, lockProject = !appendOnly }: WriteRouteOptions = {},
    ): Promise<unknown> {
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
    // The route's own schemas produced the input, so it has the types that the handler declares.
    const result = await runOrReplay(services, idempotency, () =>
      handler.handle(services, exchange as never),
    );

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
