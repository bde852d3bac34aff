import type { EventDefinition } from "@cropmark/contract/activity/event-definition";
import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import {
  eventSubjectSchema,
  type RealtimeEvent,
  type UserMessage,
} from "@cropmark/contract/realtime";
import { throttle } from "es-toolkit";
import type { Server } from "socket.io";

export interface Broadcaster {
  broadcastEvent(event: ActivityEvent & Pick<EventDefinition, "audience">): void;
  sendToUser(userId: string, message: UserMessage): void;
  /** Relays any waiting messages to the other servers now. */
  flushRelay(): void;
}

export function getRoomName(kind: "workspace" | "project" | "guests" | "user", id: string): string {
  return `${kind}:${id}`;
}

const RELAY_MESSAGE = "relay";
const MIN_RELAY_INTERVAL_MS = 25;

interface Emission {
  rooms: string[];
  message: RealtimeEvent | UserMessage;
}

export function createBroadcaster(io: Server): Broadcaster {
  const unrelayed: Emission[] = [];
  // Each message between servers costs a database transaction, so a burst travels as one.
  const relayToOtherServers = throttle(() => {
    if (unrelayed.length > 0) io.serverSideEmit(RELAY_MESSAGE, unrelayed.splice(0));
  }, MIN_RELAY_INTERVAL_MS);

  function emitLocally({ rooms, message }: Emission): void {
    io.local.to(rooms).emit(message.type, message);
  }

  function emitEverywhere(emission: Emission): void {
    emitLocally(emission);
    unrelayed.push(emission);
    relayToOtherServers();
  }

  io.on(RELAY_MESSAGE, (emissions: Emission[]) => emissions.forEach(emitLocally));
  return {
    flushRelay: relayToOtherServers.flush,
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
      emitEverywhere({ rooms, message });
    },
    sendToUser(userId, message): void {
      emitEverywhere({ rooms: [getRoomName("user", userId)], message });
    },
  };
}
