interface OutboundErrorOptions extends ErrorOptions {
  /** `temporary` is worth a retry. `gone` means that the receiver will never accept a request. */
  kind: "temporary" | "permanent" | "gone";
  retryAfterMs?: number;
}

/** A request to another host failed. The message is shown to users, and holds no URL. */
export class OutboundError extends Error {
  override name = "OutboundError";
  readonly kind: OutboundErrorOptions["kind"];
  readonly retryAfterMs: number | undefined;

  constructor(message: string, { kind, retryAfterMs, cause }: OutboundErrorOptions) {
    super(message, { cause });
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
  }
}

const TIMEOUT_MESSAGE = "The other server didn’t answer in time";

const MESSAGES_BY_CODE: Record<string, string> = {
  ECONNREFUSED: "The other server refused the connection",
  ENOTFOUND: "There is no server with this name",
  UND_ERR_CONNECT_TIMEOUT: TIMEOUT_MESSAGE,
  UND_ERR_HEADERS_TIMEOUT: TIMEOUT_MESSAGE,
  UND_ERR_BODY_TIMEOUT: TIMEOUT_MESSAGE,
};

export function rethrowNetworkError(error: unknown): never {
  if (error instanceof OutboundError || !(error instanceof Error)) throw error;
  const code = "code" in error ? String(error.code) : error.name;
  const message = error.name === "TimeoutError" ? TIMEOUT_MESSAGE : MESSAGES_BY_CODE[code];
  throw new OutboundError(message ?? `The connection failed (${code})`, {
    kind: "temporary",
    cause: error,
  });
}
