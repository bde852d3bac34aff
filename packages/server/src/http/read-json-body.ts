import { isUtf8 } from "node:buffer";
import { promisify } from "node:util";
import { ApiError } from "@cropmark/contract/http/errors";
import express, { type Request, type Response } from "express";

/** JSON.parse takes any depth, but JSON.stringify and templates would overflow the stack. */
const MAX_NESTING_DEPTH = 100;

const parseJson = promisify(
  express.json({
    limit: "1mb",
    // Any Content-Type is read as JSON, because curl and automation tools often send a default one.
    type: () => true,
    verify(_request, _response, bytes, encoding) {
      // The decoder would silently replace each accented letter of a legacy encoding.
      if (encoding === "utf-8" && !isUtf8(bytes)) throw new Error("The body is not valid UTF-8");
    },
  }),
);

function isContainer(value: unknown): value is object {
  return typeof value === "object" && value !== null;
}

function checkNestingDepth(body: unknown): void {
  let containers = [body].filter(isContainer);
  for (let depth = 1; containers.length > 0; depth++) {
    if (depth > MAX_NESTING_DEPTH) {
      const message = `The request body is nested deeper than the limit of ${MAX_NESTING_DEPTH} levels`;
      throw new ApiError({ code: "invalid", message });
    }
    containers = containers.flatMap((container) => Object.values(container).filter(isContainer));
  }
}

/** Sets `request.body`. */
export async function readJsonBody(request: Request, response: Response): Promise<void> {
  await parseJson(request, response);
  checkNestingDepth(request.body);
}
