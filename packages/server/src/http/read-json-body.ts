import { isUtf8 } from "node:buffer";
import { promisify } from "node:util";
import { ApiError } from "@cropmark/contract/http/errors";
import express, { type Request, type Response } from "express";
import { isNestedTooDeeply, MAX_JSON_DEPTH } from "./json-depth.ts";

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

/** Sets `request.body`. */
export async function readJsonBody(request: Request, response: Response): Promise<void> {
  await parseJson(request, response);
  if (isNestedTooDeeply(request.body)) {
    const message = `The request body is nested deeper than the limit of ${MAX_JSON_DEPTH} levels`;
    throw new ApiError({ code: "invalid", message });
  }
}
