import { attempt } from "es-toolkit";
import type { z } from "zod";
import { OutboundError } from "../../../outbound/errors.ts";
import { requireSuccess, type Reply } from "../../../outbound/send-request.ts";

/** A shop front answers 200 with a web page, so a success must also have the API's shape. */
export function parseStoreReply<Body extends object>(reply: Reply, schema: z.ZodType<Body>): Body {
  requireSuccess(reply);
  const [, body] = attempt(() => schema.parse(JSON.parse(reply.text.trim())));
  if (body) return body;
  throw new OutboundError("The answer didn’t come from a store’s API. Check the store address.", {
    kind: "permanent",
  });
}
