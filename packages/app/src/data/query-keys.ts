import type { RouteName } from "@cropmark/contract/route-table";
import type { QueryKey } from "@tanstack/react-query";

/** A filter key that matches every cached result of a route, or those for one `:id`. */
export function getRouteKey(name: RouteName, id?: string | null): QueryKey {
  return id ? [name, { params: { id } }] : [name];
}
