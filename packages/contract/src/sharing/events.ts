import { z } from "zod";
import { defineEvents } from "../activity/event-definition.ts";
import { idSchema } from "../http/fields.ts";
import { shareLinkSchema } from "./schemas.ts";

const linkPayload = shareLinkSchema
  .pick({ permission: true, allowDownload: true, expiresAt: true })
  .extend({ shareLinkId: idSchema });

const guestPayload = z.object({ guestId: idSchema, name: z.string(), email: z.string() });

export const sharingEvents = defineEvents({
  "share_link.created": { audience: "team", payload: linkPayload },
  "share_link.revoked": { audience: "team", payload: linkPayload },
  /** A guest's first visit. The actor is the system, because the request has no caller yet. */
  "guest.entered": { audience: "team", payload: guestPayload.extend({ isConfirmed: z.boolean() }) },
  "guest.confirmed": { audience: "team", payload: guestPayload },
  "guest.renamed": { audience: "team", payload: guestPayload.extend({ previousName: z.string() }) },
});
