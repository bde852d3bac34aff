import type { ResourceAccess, Route, RouteRequest } from "@cropmark/contract/http/route";
import type { RouteName, routes } from "@cropmark/contract/route-table";
import type { Caller, GuestCaller, IntegrationCaller, UserCaller } from "../access/callers.ts";
import type { Grant, ProjectGrant } from "../access/policy.ts";
import type { WorkspaceResourceKind } from "../access/resources.ts";

export type RouteNamed<Name extends RouteName> = (typeof routes)[Name];

interface CallerByAccess {
  public: null;
  account: UserCaller;
  guest: GuestCaller;
  integration: IntegrationCaller;
}

type CallerOf<Access> = Access extends keyof CallerByAccess ? CallerByAccess[Access] : Caller;

type ResourceGrant<Access> = Access extends { resource: WorkspaceResourceKind }
  ? Grant
  : ProjectGrant;

type GrantOf<Access> = Access extends ResourceAccess ? ResourceGrant<Access> : null;

interface AuthorizedRequest<Definition extends Route> extends RouteRequest<Definition> {
  caller: CallerOf<Definition["access"]>;
  grant: GrantOf<Definition["access"]>;
  /** The caller's IP address, for rate limits. */
  clientAddress: string;
}

/** A validated, authorised request to the named route. */
export type ApiRequest<Name extends RouteName> = AuthorizedRequest<RouteNamed<Name>>;
