import { API_BASE_PATH, type Route } from "./route.ts";

/** Fills the route's `:name` segments. The result is relative to `API_BASE_PATH`. */
export function buildRoutePath(
  route: Pick<Route, "path">,
  params: Record<string, unknown> = {},
): string {
  return route.path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}

export function buildApiUrl(
  serverUrl: string,
  { route, params }: { route: Route; params: Record<string, unknown> },
): string {
  return serverUrl + API_BASE_PATH + buildRoutePath(route, params);
}
