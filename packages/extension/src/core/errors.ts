import { ConnectionError, TimeoutError } from "@cropmark/client/errors";
import { ApiError } from "@cropmark/contract/http/errors";
import { t } from "./wording.ts";

/** A failure whose message is written for the user. */
export class UserError extends Error {
  override readonly name = "UserError";
}

export function isSessionExpired(error: unknown): boolean {
  return error instanceof ApiError && error.code === "unauthenticated";
}

export function getErrorMessage(error: unknown): string {
  if (isSessionExpired(error)) return t("errors.sessionExpired");
  if (error instanceof ApiError) return Object.values(error.fields ?? {})[0] ?? error.message;
  if (error instanceof UserError) return error.message;
  if (error instanceof ConnectionError) return t("errors.unreachable");
  if (error instanceof TimeoutError) return t("errors.timeout");
  return t("errors.unexpected", { cause: String(error) });
}
