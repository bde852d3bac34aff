import { randomUUID } from "node:crypto";
import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

const REQUEST_ID_HEADER = "X-Request-Id";
const REQUEST_ID_PATTERN = /^[\w-]{8,64}$/;

function assignRequestId(request: Request, response: Response): string {
  const forwardedId = request.get(REQUEST_ID_HEADER) ?? "";
  const requestId = REQUEST_ID_PATTERN.test(forwardedId) ? forwardedId : randomUUID();
  response.setHeader(REQUEST_ID_HEADER, requestId);
  return requestId;
}

// Paths, queries and headers all carry credentials, so only the matched route pattern is logged.
function describeRequest(
  request: Request,
  response: Response,
  timing: { responseTime: number },
): object {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    durationMs: timing.responseTime,
  };
}

/** Logs one line per request, and sets `request.log` to a logger that carries the request id. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: assignRequestId,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: "requestId" },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? "error" : "info"),
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, timing) =>
      describeRequest(request, response, timing),
  });
}
