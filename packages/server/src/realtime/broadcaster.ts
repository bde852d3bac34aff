import type { EventDefinition } from "@cropmark/contract/activity/event-definition";
import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import {
  eventSubjectSchema,
  type RealtimeEvent,
  type UserMessage,
} from "@cropmark/contract/realtime";
import type { Server } from "socket.io";

export interface Broadcaster {
  broadcastEvent(event: ActivityEvent & Pick<EventDefinition, "audience">): void;
  sendToUser(userId: string, message: UserMessage): void;
}

export function getRoomName(kind: "workspace" | "project" | "guests" | "user", id: string): string {
  return `${kind}:${id}`;
}

export function createBroadcaster(io: Server): Broadcaster {
  return {
    broadcastEvent({ id, type, workspaceId, projectId, actorId, audience, payload }): void {
      const rooms = [getRoomName("workspace", workspaceId)];
      if (projectId) rooms.push(getRoomName("project", projectId));
      if (projectId && audience === "everyone") rooms.push(getRoomName("guests", projectId));
      const message: RealtimeEvent = {
        ...eventSubjectSchema.parse(payload),
        id,
        type,
        workspaceId,
        projectId,
        actorId,
      };
      io.to(rooms).emit(type, message);
    },
    sendToUser(userId, message): void {
      io.to(getRoomName("user", userId)).emit(message.type, message);
    },
  };
}
