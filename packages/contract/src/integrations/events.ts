import { z } from "zod";
import { defineEvents } from "../activity/event-definition.ts";
import { idSchema } from "../http/fields.ts";

const integrationPayload = z.object({ integrationId: idSchema, name: z.string() });

export const integrationEvents = defineEvents({
  "integration.created": { audience: "team", payload: integrationPayload },
  "integration.updated": { audience: "team", payload: integrationPayload },
  /** The receiver answered that it no longer exists. */
  "integration.disabled": { audience: "team", payload: integrationPayload },
  "integration.revoked": { audience: "team", payload: integrationPayload },
  "file.import_failed": {
    audience: "team",
    payload: z.object({ fileName: z.string(), reason: z.string() }),
  },
});
