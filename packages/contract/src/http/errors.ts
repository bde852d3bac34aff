import { z } from "zod";

const STATUS_BY_ERROR_CODE = {
  invalid: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  wrong_code: 401,
  forbidden: 403,
  confirmation_required: 403,
  not_found: 404,
  conflict: 409,
  project_archived: 409,
  target_stage_required: 409,
  version_outdated: 409,
  version_not_ready: 409,
  would_approve: 409,
  link_inactive: 410,
  too_large: 413,
  unsupported_file: 415,
  render_failed: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: "Error" });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

interface ApiErrorOptions {
  code: ErrorCode;
  /** Shown to the user. */
  message: string;
  /** A message for each invalid input, keyed by its dotted path. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** A refusal by the API. The server throws it, and the client rebuilds it from the response. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields: Record<string, string> | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor({ code, message, fields, retryAfterSeconds }: ApiErrorOptions) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createNotFoundError(): ApiError {
  return new ApiError({ code: "not_found", message: "This item doesn’t exist or was removed" });
}

export function createForbiddenError(): ApiError {
  return new ApiError({ code: "forbidden", message: "You don’t have permission to do this" });
}

export function createConflictError(message: string): ApiError {
  return new ApiError({ code: "conflict", message });
}

export function createLinkInactiveError(): ApiError {
  return new ApiError({ code: "link_inactive", message: "This link is no longer active" });
}

/** An error that a form shows beside `field`. */
export function createFieldError(options: {
  field: string;
  message: string;
  code?: ErrorCode;
}): ApiError {
  const { field, message, code = "invalid" } = options;
  return new ApiError({ code, message, fields: { [field]: message } });
}
