import { z } from "zod";
import { defineEvents } from "../activity/event-definition.ts";

export const projectEvents = defineEvents({
  "project.created": { audience: "everyone", payload: z.object({ name: z.string() }) },
});
