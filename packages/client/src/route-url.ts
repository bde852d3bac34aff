import { API_BASE_PATH, type Route } from "@cropmark/contract/http/route";
import { buildRoutePath } from "@cropmark/contract/http/route-path";
import type { RequestParts } from "./route-types.ts";

/** The result is relative to the server's address. */
export function buildRouteUrl(route: Route, { params, query = {} }: RequestParts): string {
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join("&");
  return API_BASE_PATH + buildRoutePath(route, { ...params }) + (queryString && `?${queryString}`);
}
