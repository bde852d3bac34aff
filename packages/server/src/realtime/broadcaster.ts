import type { EventDefinition } from "@cropmark/contract/activity/event-definition";
import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import {
  eventSubjectSchema,
  type RealtimeEvent,
  type UserMessage,
} from "@cropmark/contract/realtime";
import type { SocketServer } from "./socket-server.ts";

export interface Broadcaster extends Pick<SocketServer, "requestResync" | "roomActivity"> {
  broadcastEvent(event: ActivityEvent & Pick<EventDefinition, "audience">): void;
  sendToUser(userId: string, message: UserMessage): void;
}

export function getRoomName(kind: "workspace" | "project" | "guests" | "user", id: string): string {
  return `${kind}:${id}`;
}

const RELAY_MESSAGE = "relay";

interface Emission {
  rooms: string[];
  message: RealtimeEvent | UserMessage;
}

export function createBroadcaster({ io, requestResync, roomActivity }: SocketServer): Broadcaster {
  const unrelayed: Emission[] = [];

  function emitLocally({ rooms, message }: Emission): void {
    roomActivity.recordMessage(rooms);
    io.local.to(rooms).emit(message.type, message);
  }

  function relayToOtherServers(): void {
    io.serverSideEmit(RELAY_MESSAGE, unrelayed.splice(0));
  }

  function emitEverywhere(emission: Emission): void {
    emitLocally(emission);
    unrelayed.push(emission);
    // A relay costs a database transaction, so one event loop turn's messages share it.
    if (unrelayed.length === 1) setImmediate(relayToOtherServers);
  }

  io.on(RELAY_MESSAGE, (emissions: Emission[]) => emissions.forEach(emitLocally));
  return {
    requestResync,
    roomActivity,
    broadcastEvent({ id, type, workspaceId, projectId, actorId, audience, payload }): void {
      const rooms = [getRoomName("workspace", workspaceId)];
      if (projectId) rooms.push(getRoomName("project", projectId));
      if (projectId && audience === "everyone") rooms.push(getRoomName("guests", projectId));
      const message: RealtimeEvent = {
        id,
        type,
        workspaceId,
        projectId,
        actorId,
        ...eventSubjectSchema.parse(payload),
      };
      emitEverywhere({ rooms, message });
    },
    sendToUser(userId, message): void {
      emitEverywhere({ rooms: [getRoomName("user", userId)], message });
    },
  };
}
