import { createForbiddenError } from "@cropmark/contract/http/errors";
import type { Route } from "@cropmark/contract/http/route";
import type { Request } from "express";
import { authenticateToken, createUnauthenticatedError } from "../access/authenticate.ts";
import type { Caller } from "../access/callers.ts";
import { authenticateSignedUrl } from "../access/signed-urls.ts";
import type { Services } from "../services.ts";

const CALLER_KIND_BY_ACCESS = { account: "user", guest: "guest", integration: "integration" };

export async function authenticateRequest(
  services: Services,
  request: Request,
  route: Route,
): Promise<Caller | null> {
  const { access } = route;
  if (access === "public") return null;
  if (typeof access === "object" && access.signedUrl) {
    return authenticateSignedUrl(services, {
      route,
      grant: String(request.query.grant),
      resourceId: String(request.params.id),
    });
  }
  const token = request.get("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw createUnauthenticatedError();
  const caller = await authenticateToken(services.database, token);
  if (typeof access === "string" && caller.kind !== CALLER_KIND_BY_ACCESS[access])
    throw createForbiddenError();
  return caller;
}
