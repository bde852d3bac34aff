import type { List } from "@cropmark/contract/http/pagination";
import type { RouteResponse } from "@cropmark/contract/http/route";
import type { RouteName, routes } from "@cropmark/contract/route-table";
import type { z } from "zod";

type Routes = typeof routes;

type RouteNameMatching<Shape> = {
  [Name in RouteName]: Routes[Name] extends Shape ? Name : never;
}[RouteName];

export type ReadRouteName = RouteNameMatching<{ method: "GET"; response: z.ZodType }>;

export type ListRouteName = RouteNameMatching<{
  method: "GET";
  response: z.ZodType<List<unknown>>;
}>;

export type UploadRouteName = RouteNameMatching<{ rawBodyType: string }>;

/** A part is optional when its schema accepts an empty object. */
type InputPart<Part extends string, Definition> =
  Definition extends Record<Part, infer Schema extends z.ZodType>
    ? Record<never, never> extends z.input<Schema>
      ? Partial<Record<Part, z.input<Schema>>>
      : Record<Part, z.input<Schema>>
    : unknown;

export interface RequestParts {
  params?: object;
  query?: object;
  body?: unknown;
}

export type RouteInput<Name extends RouteName> = RequestParts &
  InputPart<"params", Routes[Name]> &
  InputPart<"query", Routes[Name]> &
  InputPart<"body", Routes[Name]>;

export type RouteOutput<Name extends RouteName> = RouteResponse<Routes[Name]>;

export type ListItem<Name extends ListRouteName> =
  RouteOutput<Name> extends List<infer Item> ? Item : never;
