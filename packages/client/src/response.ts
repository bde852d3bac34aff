import { ApiError, errorResponseSchema } from "@cropmark/contract/http/errors";
import { ConnectionError } from "./errors.ts";
import type { HttpResponse } from "./transport.ts";

function parseJson<Value>(body: string): Value {
  try {
    return JSON.parse(body || "null");
  } catch (error) {
    // A captive portal or a proxy's error page answered in place of the API.
    throw new ConnectionError(error);
  }
}

/** Returns the body of a 2xx response, and throws an ApiError for a refusal. */
export function parseResponse<Output>({ status, body }: HttpResponse): Output {
  if (status >= 200 && status < 300) return parseJson(body);

  if (status === 413 && !body.startsWith("{")) {
    throw new ApiError({ code: "too_large", message: "This file is too large for this server" });
  }
  const refusal = errorResponseSchema.safeParse(parseJson(body));
  throw refusal.success ? new ApiError(refusal.data.error) : new ConnectionError(refusal.error);
}
