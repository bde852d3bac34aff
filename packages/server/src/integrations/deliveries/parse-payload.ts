import { ApiError } from "@cropmark/contract/http/errors";

export function parseJsonPayload(payload: string): unknown {
  try {
    return JSON.parse(payload);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new ApiError({ code: "invalid", message: "The data is not valid JSON" });
  }
}
