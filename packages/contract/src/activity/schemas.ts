import { z } from "zod";
import type { EventContent, EventType } from "../event-table.ts";
import { idSchema, instantSchema } from "../http/fields.ts";

const eventEnvelopeSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  projectId: idSchema.nullable().describe("Null for a change to the workspace itself"),
  actor: z.string().describe("The actor's name at the time"),
  actorKind: z.enum(["user", "guest", "integration", "system"]),
  actorId: idSchema.nullable(),
  isActorUnconfirmed: z.boolean().optional().describe("True for a guest whose address is unproven"),
  createdAt: instantSchema,
});

export type ActivityEvent<Type extends EventType = EventType> = z.infer<
  typeof eventEnvelopeSchema
> &
  EventContent<Type>;

// The payload is typed when it is recorded and immutable afterwards, so it is not validated again.
export const activityEventSchema = eventEnvelopeSchema
  .extend({ type: z.string(), payload: z.record(z.string(), z.unknown()) })
  .meta({ id: "ActivityEvent" }) as z.ZodType as z.ZodType<ActivityEvent>;
