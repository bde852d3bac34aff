import { clamp } from "es-toolkit";

const RETENTION_MS = 30_000;

/** When this process last sent to each room. Every process receives every room's messages. */
export interface RoomActivity {
  recordMessage(rooms: string[]): void;
  /** Messages to any room may have been missed until now. No room is idle before the first call. */
  resetIdleTimes(): void;
  /** A lower bound of the time since the last message to any of `rooms`. */
  getIdleMs(rooms: Iterable<string>): number;
}

export function createRoomActivity(): RoomActivity {
  // Ordered from oldest to newest.
  const messageTimesByRoom = new Map<string, number>();
  let resetTime = Infinity;

  return {
    recordMessage(rooms): void {
      const now = performance.now();
      for (const room of rooms) {
        messageTimesByRoom.delete(room);
        messageTimesByRoom.set(room, now);
      }
      for (const [room, time] of messageTimesByRoom) {
        if (now - time < RETENTION_MS) break;
        messageTimesByRoom.delete(room);
      }
    },
    resetIdleTimes(): void {
      resetTime = performance.now();
    },
    getIdleMs(rooms): number {
      const messageTimes = Array.from(rooms, (room) => messageTimesByRoom.get(room) ?? 0);
      return clamp(performance.now() - Math.max(resetTime, ...messageTimes), 0, RETENTION_MS);
    },
  };
}
