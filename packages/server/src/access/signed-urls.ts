import type { ResourceAccess, Route } from "@cropmark/contract/http/route";
import { buildApiUrl } from "@cropmark/contract/http/route-path";
import { z } from "zod";
import type { Services } from "../services.ts";
import { createUnauthenticatedError, reloadCaller } from "./authenticate.ts";
import { type Caller, type CallerReference, getCredentialId } from "./callers.ts";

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
  return `${caller.kind}.${getCredentialId(caller)}.${resourceId}.${route.rawResponseType}`;
}

/**
 * A URL that works without a header. It names one record and the caller's credential rather than a
 * token, so it caches across token refreshes, and ends with the sign-in or the caller's access.
 */
export function createSignedUrl(
  { settings, cipher }: Services,
  { route, params, query, caller }: SignedUrlTarget,
): string {
  const message = buildSignedMessage(caller, { route, resourceId: params.id });
  const signature = cipher.sign(SIGNATURE_PURPOSE, message);
  const search = new URLSearchParams({
    ...query,
    grant: `${caller.kind}.${getCredentialId(caller)}.${signature}`,
  });
  return `${buildApiUrl(settings.publicUrl, { route, params })}?${search}`;
}

export async function authenticateSignedUrl(
  { database, cipher }: Services,
  { grant, ...scope }: SignedScope & { grant: string },
): Promise<Caller> {
  const parts = grantPartsSchema.safeParse(grant.split("."));
  if (!parts.success) throw createUnauthenticatedError();
  const [kind, id, signature] = parts.data;
  const caller = kind === "user" ? { kind, sessionId: id } : { kind, id };
  const message = buildSignedMessage(caller, scope);
  if (!cipher.verify({ purpose: SIGNATURE_PURPOSE, message, signature }))
    throw createUnauthenticatedError();
  return reloadCaller(database, caller);
}
