import { z } from "zod";
import { defineEvents } from "../activity/event-definition.ts";
import { idSchema } from "../http/fields.ts";
import { memberRoleSchema, stageChangesSchema, workspaceChangesSchema } from "./schemas.ts";

const stagePayloadSchema = z.object({ stageId: idSchema, stageName: z.string() });
const memberPayloadSchema = z.object({ userId: idSchema, displayName: z.string() });

export const workspaceEvents = defineEvents({
  "workspace.created": { audience: "team", payload: z.object({ name: z.string() }) },
  "workspace.updated": { audience: "team", payload: z.object({ changes: workspaceChangesSchema }) },
  "workspace.closed": { audience: "team", payload: z.object({ name: z.string() }) },
  "stage.created": { audience: "team", payload: stagePayloadSchema },
  "stage.updated": {
    audience: "team",
    payload: stagePayloadSchema.extend({ changes: stageChangesSchema }),
  },
  "stage.deleted": {
    audience: "team",
    payload: stagePayloadSchema.extend({
      targetStageName: z.string().nullable(),
      movedProjectCount: z.int(),
    }),
  },
  "member.invited": {
    audience: "team",
    payload: z.object({ email: z.string(), role: memberRoleSchema }),
  },
  "member.uninvited": { audience: "team", payload: z.object({ email: z.string() }) },
  "member.joined": {
    audience: "team",
    payload: memberPayloadSchema.extend({ role: memberRoleSchema }),
  },
  "member.updated": {
    audience: "team",
    payload: memberPayloadSchema.extend({ role: memberRoleSchema, previousRole: memberRoleSchema }),
  },
  "member.removed": { audience: "team", payload: memberPayloadSchema },
});
