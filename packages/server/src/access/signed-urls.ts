import { API_BASE_PATH, type ResourceAccess, type Route } from "@cropmark/contract/http/route";
import { buildRoutePath } from "@cropmark/contract/http/route-path";
import { z } from "zod";
import type { Services } from "../services.ts";
import { createUnauthenticatedError, reloadCaller } from "./authenticate.ts";
import type { Caller, CallerReference } from "./callers.ts";

const SIGNATURE_PURPOSE = "signed-url";

const grantPartsSchema = z.tuple([
  z.enum(["user", "guest", "integration"]),
  z.string(),
  z.string(),
]);

interface SignedUrlTarget {
  route: Route & { access: ResourceAccess & { signedUrl: true } };
  params: { id: string } & Record<string, string | number>;
  query?: Record<string, string>;
  caller: CallerReference;
}

interface SignedScope {
  route: Route;
  resourceId: string;
}

/** Signing the response type keeps a forwarded picture's URL from unlocking the original. */
function buildSignedMessage(caller: CallerReference, { route, resourceId }: SignedScope): string {
  return `${caller.kind}.${caller.id}.${resourceId}.${route.rawResponseType}`;
}

/**
 * A URL that works without a header. It never changes, so it caches. It names its caller and one
 * record, and the policy runs on every request, so it ends when the caller's access does.
 */
export function createSignedUrl(
  { settings, cipher }: Services,
  { route, params, query, caller }: SignedUrlTarget,
): string {
  const message = buildSignedMessage(caller, { route, resourceId: params.id });
  const signature = cipher.sign(SIGNATURE_PURPOSE, message);
  const search = new URLSearchParams({
    ...query,
    grant: `${caller.kind}.${caller.id}.${signature}`,
  });
  return `${settings.publicUrl}${API_BASE_PATH}${buildRoutePath(route, params)}?${search}`;
}

export async function authenticateSignedUrl(
  { database, cipher }: Services,
  { grant, ...scope }: SignedScope & { grant: string },
): Promise<Caller> {
  const parts = grantPartsSchema.safeParse(grant.split("."));
  if (!parts.success) throw createUnauthenticatedError();
  const [kind, id, signature] = parts.data;
  const message = buildSignedMessage({ kind, id }, scope);
  if (!cipher.verify({ purpose: SIGNATURE_PURPOSE, message, signature }))
    throw createUnauthenticatedError();
  return reloadCaller(database, { kind, id });
}
