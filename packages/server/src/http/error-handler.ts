import { ApiError, createConflictError, type ErrorResponse } from "@cropmark/contract/http/errors";
import type { NextFunction, Request, Response } from "express";
import { z } from "zod";
import { isDatabaseUnavailable, isWriteConflict } from "../database/errors.ts";
import { StorageFullError, StorageUnavailableError } from "../storage/storage.ts";

const BYTES_PER_MEGABYTE = 1024 * 1024;
const OUTAGE_RETRY_SECONDS = 5;

const MESSAGES_BY_ERROR_TYPE: Record<string, string> = {
  "entity.verify.failed": "Encode the request body as UTF-8",
  "charset.unsupported": "Encode the request body as UTF-8",
};

/** Express and its body parsers attach a 4xx status to errors caused by the request. */
const requestErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().default(""),
  message: z.string(),
  limit: z.number().optional(),
});

function convertRequestError(error: z.infer<typeof requestErrorSchema>): ApiError {
  const { type, limit = 0 } = error;
  if (type === "entity.parse.failed") {
    const message = `The request body is not valid JSON: ${error.message}`;
    return new ApiError({ code: "invalid", message });
  }
  if (type === "entity.too.large") {
    return new ApiError({
      code: "too_large",
      message: `The request body is over the limit of ${limit / BYTES_PER_MEGABYTE} MB`,
    });
  }
  const message = MESSAGES_BY_ERROR_TYPE[type] ?? "The request is malformed";
  return new ApiError({ code: "invalid", message });
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof StorageFullError) {
    return new ApiError({
      code: "storage_full",
      message: "The server is out of storage space. Nothing was saved. Tell its administrator.",
    });
  }
  if (error instanceof StorageUnavailableError || isDatabaseUnavailable(error)) {
    return new ApiError({
      code: "unavailable",
      message: "The server is unavailable for the moment. Try again shortly.",
      retryAfterSeconds: OUTAGE_RETRY_SECONDS,
    });
  }
  if (isWriteConflict(error)) {
    return createConflictError("This conflicts with another change. Try again.");
  }
  const requestError = requestErrorSchema.safeParse(error);
  if (requestError.success) return convertRequestError(requestError.data);
  return new ApiError({
    code: "internal",
    message: "Something went wrong on the server. Try again.",
  });
}

export function toErrorResponse({ code, message, fields }: ApiError): ErrorResponse {
  return { error: { code, message, fields } };
}

// Express recognises an error handler by its four parameters.
export function sendError(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const apiError = toApiError(error);
  if (apiError.status >= 500 && !response.destroyed)
    request.log.error({ err: error }, "request failed");
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (apiError.retryAfterSeconds) response.setHeader("Retry-After", apiError.retryAfterSeconds);
  // A media handler may have set these before it failed.
  response.removeHeader("Content-Disposition");
  response
    .status(apiError.status)
    .type("json")
    .set("Cache-Control", "no-store")
    .json(toErrorResponse(apiError));
}
