import type { Route } from "./route.ts";

/** Fills the route's `:name` segments. The result is relative to `API_BASE_PATH`. */
export function buildRoutePath(
  route: Pick<Route, "path">,
  params: Record<string, unknown> = {},
): string {
  return route.path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
