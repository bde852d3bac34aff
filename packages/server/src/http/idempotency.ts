import { ApiError } from "@cropmark/contract/http/errors";
import { idSchema } from "@cropmark/contract/http/fields";
import { IDEMPOTENCY_HEADER, type Route } from "@cropmark/contract/http/route";
import type { Request } from "express";
import type { Caller } from "../access/callers.ts";
import { MINUTE_MS } from "../durations.ts";
import type { Services } from "../services.ts";
import type { Idempotency } from "../writes/receipts.ts";
import { RECEIPT_RETENTION_MS } from "../writes/run-write.ts";

const SECRET_RETENTION_MS = 10 * MINUTE_MS;

interface KeyedRequest {
  route: Route;
  request: Request;
  caller: Caller | null;
}

export function readIdempotency(
  { cipher }: Services,
  { route, request, caller }: KeyedRequest,
): Idempotency | undefined {
  const header = request.get(IDEMPOTENCY_HEADER);
  if (!header || route.method === "GET") return undefined;
  const key = idSchema.safeParse(header);
  if (!key.success)
    throw new ApiError({ code: "invalid", message: `${IDEMPOTENCY_HEADER} must be a UUID` });

  // A key can be public as a record's id, so an anonymous caller must also repeat its credentials.
  const sender = caller?.id ?? request.body;
  const identity = JSON.stringify([sender, route.method, route.path, request.params]);
  const holdsSecret = route.returnsSecret || route.access === "public";
  return {
    key: key.data,
    fingerprint: cipher.sign("idempotency", identity),
    retentionMs: holdsSecret ? SECRET_RETENTION_MS : RECEIPT_RETENTION_MS,
  };
}
