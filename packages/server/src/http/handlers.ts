import type { RouteResponse } from "@cropmark/contract/http/route";
import type { RouteName } from "@cropmark/contract/route-table";
import type { Request, Response } from "express";
import type { Services } from "../services.ts";
import type { Write } from "../writes/write.ts";
import type { ApiRequest, RouteNamed } from "./api-request.ts";

type Reply<Name extends RouteName> = Promise<RouteResponse<RouteNamed<Name>>>;

type WriteOperation<Name extends RouteName> = (
  write: Write,
  request: ApiRequest<Name>,
) => Reply<Name>;

export interface WriteRouteOptions {
  /**
   * Writes to one project run one at a time, under its row lock. Pass false for a write that only
   * appends and depends on nothing that another write could change.
   */
  lockProject?: boolean;
  /** For a write that changes rows through `deferInsert` alone. It takes no lock. */
  appendOnly?: boolean;
}

/** An authenticated, validated request. Its input is reachable only through the access policy. */
export interface Exchange<Name extends RouteName> {
  httpRequest: Request;
  httpResponse: Response;
  /** Applies the access policy outside a transaction. */
  authorize(): Promise<ApiRequest<Name>>;
  /** Applies the access policy and runs `operation` in the write path. Call it at most once. */
  runWrite(operation: WriteOperation<Name>, options?: WriteRouteOptions): Reply<Name>;
}

export interface RouteHandler {
  name: RouteName;
  /** `exchange` is the `Exchange` of the route `name`, whose own schemas produced its input. */
  handle(services: Services, exchange: object): Promise<unknown>;
  /** Delays the response, and a repeat's too, until the job that the write queued has finished. */
  waitForJob?(services: Services, result: unknown): Promise<unknown>;
}

interface ExchangeOptions<Name extends RouteName> {
  waitForJob?(services: Services, result: Awaited<Reply<Name>>): Promise<unknown>;
}

/**
 * For a route that streams its request or response, or does slow work such as hashing before its
 * transaction. A route with a `rawResponseType` writes to `httpResponse` itself.
 */
export function handleExchange<Name extends RouteName>(
  name: Name,
  handle: (services: Services, exchange: Exchange<NoInfer<Name>>) => Reply<NoInfer<Name>>,
  options: ExchangeOptions<NoInfer<Name>> = {},
): RouteHandler {
  return { name, handle, ...options };
}

export function handleRead<Name extends RouteName>(
  name: Name,
  read: (services: Services, request: ApiRequest<NoInfer<Name>>) => Reply<NoInfer<Name>>,
): RouteHandler {
  return handleExchange(name, async (services, exchange) =>
    read(services, await exchange.authorize()),
  );
}

export function handleWrite<Name extends RouteName>(
  name: Name,
  operation: WriteOperation<NoInfer<Name>>,
  options?: WriteRouteOptions,
): RouteHandler {
  return handleExchange(name, (_services, exchange) => exchange.runWrite(operation, options));
}
