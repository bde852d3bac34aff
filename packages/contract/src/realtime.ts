import { z } from "zod";
import type { EventType } from "./event-table.ts";
import type { ErrorResponse } from "./http/errors.ts";
import { idSchema } from "./http/fields.ts";

/** Socket.IO's default path. The client sends its token as `auth: { token }`. */
export const REALTIME_PATH = "/socket.io";

/** Client to server: `subscribe` and `unsubscribe` take this and are acknowledged. */
export const subscriptionSchema = z.object({
  resource: z.enum(["workspace", "project"]),
  id: idSchema,
});

export type Subscription = z.infer<typeof subscriptionSchema>;

export interface SubscriptionReply extends Partial<ErrorResponse> {
  /** No message that the socket now receives has been sent for at least this long. */
  idleMs?: number;
}

/** The payload fields that a realtime message repeats. Clients fetch the records through REST. */
export const eventSubjectSchema = z.object({
  assetId: idSchema.nullish(),
  versionId: idSchema.nullish(),
  annotationId: idSchema.nullish(),
  commentId: idSchema.nullish(),
});

/**
 * Server to client, emitted under the event's type. It holds only ids, so a socket can never
 * reveal more than the access policy lets its caller read.
 */
export interface RealtimeEvent extends z.infer<typeof eventSubjectSchema> {
  id: string;
  type: EventType;
  workspaceId: string;
  projectId: string | null;
  actorId: string | null;
}

/** Server to client, to one user's devices. These are not ActivityEvents. */
export interface UserMessage {
  type: "notification.created" | "notification.read" | "feedback.read";
  projectId: string | null;
}

/** Server to client, just before it disconnects a socket whose credential or access ended. */
export const ACCESS_ENDED_MESSAGE = "access.ended";

/** Server to client: events may have been lost, so refetch everything. */
export const RESYNC_MESSAGE = "resync";
