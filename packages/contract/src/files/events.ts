import { z } from "zod";
import { defineEvents } from "../activity/event-definition.ts";
import { idSchema } from "../http/fields.ts";

const assetPayload = z.object({ assetId: idSchema, assetTitle: z.string() });

const versionPayload = assetPayload.extend({ versionId: idSchema, versionNumber: z.int() });

export const fileEvents = defineEvents({
  "version.created": {
    audience: "everyone",
    payload: versionPayload.extend({ fileName: z.string(), sha256: z.string() }),
  },
  /** Page 1 can be shown, or pages were redrawn in press view. */
  "version.rendered": { audience: "everyone", payload: versionPayload },
  "version.render_failed": {
    audience: "everyone",
    payload: versionPayload.extend({ renderError: z.string() }),
  },
  "asset.renamed": {
    audience: "everyone",
    payload: assetPayload.extend({ previousTitle: z.string() }),
  },
  "asset.withdrawn": { audience: "everyone", payload: assetPayload },
});
