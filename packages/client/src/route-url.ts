import { API_BASE_PATH } from "@cropmark/contract/http/route";
import type { RequestParts } from "./route-types.ts";

/** Fills in a route's `path` pattern. The result is relative to the server's address. */
export function buildRouteUrl(path: string, { params = {}, query = {} }: RequestParts): string {
  const paramValues = new Map(Object.entries(params));
  const pathname = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(paramValues.get(name)),
  );
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join("&");
  return `${API_BASE_PATH}${pathname}${queryString && `?${queryString}`}`;
}
