import type { z } from "zod";
import type { Permission } from "../access/permissions.ts";

export const API_BASE_PATH = "/api/v1";

export const IDEMPOTENCY_HEADER = "Idempotency-Key";

export type ResourceKind =
  | "workspace"
  | "stage"
  | "project"
  | "asset"
  | "version"
  | "annotation"
  | "comment"
  | "reviewer"
  | "shareLink"
  | "report"
  | "integration";

/** The caller needs `permission` on the record that the path's `:id` names. */
export interface ResourceAccess {
  resource: ResourceKind;
  permission: Permission;
  /** Permits a write to an archived project. */
  allowArchived?: true;
  /** The credential is the URL's `grant` parameter instead of the Authorization header. */
  signedUrl?: true;
}

/** `account`, `guest` and `integration` admit any caller of that kind, to its own data. */
export type Access = "public" | "account" | "guest" | "integration" | ResourceAccess;

export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The media type of a request body that the handler reads itself instead of as JSON. */
  rawBodyType?: string;
  response?: z.ZodType;
  /** The media type of a response that is not JSON. */
  rawResponseType?: string;
  /** The response holds a credential, so it is kept only briefly for a retry to replay. */
  returnsSecret?: true;
  /** Defaults to 200, or to 204 without a response. */
  status?: 201 | 202;
}

export function defineRoute<const Definition extends Route>(route: Definition): Definition {
  return route;
}

export function getSuccessStatus(route: Route): number {
  const hasContent = route.response !== undefined || route.rawResponseType !== undefined;
  return route.status ?? (hasContent ? 200 : 204);
}

type SchemaOutput<Schema, Otherwise> = Schema extends z.ZodType ? z.output<Schema> : Otherwise;

/** A route's input after validation, as its handler receives it. */
export interface RouteRequest<Definition extends Route> {
  params: SchemaOutput<Definition["params"], undefined>;
  query: SchemaOutput<Definition["query"], undefined>;
  body: SchemaOutput<Definition["body"], undefined>;
}

export type RouteResponse<Definition extends Route> = SchemaOutput<Definition["response"], void>;
