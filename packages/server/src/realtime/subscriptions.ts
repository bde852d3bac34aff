import { ApiError } from "@cropmark/contract/http/errors";
import {
  ACCESS_ENDED_MESSAGE,
  type Subscription,
  type SubscriptionReply,
  subscriptionSchema,
} from "@cropmark/contract/realtime";
import type { Server, Socket } from "socket.io";
import { authenticateToken, reloadCaller } from "../access/authenticate.ts";
import type { Caller } from "../access/callers.ts";
import { authorizeCaller } from "../access/policy.ts";
import { toApiError, toErrorResponse } from "../http/error-handler.ts";
import { parseInput } from "../http/parse-request.ts";
import type { Services } from "../services.ts";
import { getRoomName } from "./broadcaster.ts";

const ACCESS_CHECK_INTERVAL_MS = 15_000;

const PERMISSION_BY_RESOURCE = { workspace: "team.read", project: "proof.read" } as const;

function getSubscriptionRoom(caller: Caller, { resource, id }: Subscription): string {
  return getRoomName(caller.kind === "guest" ? "guests" : resource, id);
}

/** Validates each `name` message and acknowledges it with the reply of `handle` or an API error. */
function handleMessage(
  socket: Socket,
  name: string,
  handle: (subscription: Subscription) => Promise<SubscriptionReply>,
): void {
  socket.on(name, async (input: unknown, acknowledge: unknown) => {
    let reply: SubscriptionReply;
    try {
      reply = await handle(parseInput(subscriptionSchema, input));
    } catch (error) {
      const apiError = toApiError(error);
      // The client would stay connected and miss the room's events. A reconnection subscribes again.
      if (apiError.status >= 500) socket.conn.close();
      reply = toErrorResponse(apiError);
    }
    if (typeof acknowledge === "function") acknowledge(reply);
  });
}

function serveSocket({ database, logger, broadcaster }: Services, socket: Socket): void {
  const caller: Caller = socket.data.caller;
  const subscriptionsByRoom = new Map<string, Subscription>();

  async function authorize({ resource, id }: Subscription): Promise<void> {
    const access = { resource, permission: PERMISSION_BY_RESOURCE[resource] };
    await authorizeCaller(database, { caller, access, id, mode: "read" });
  }

  async function checkAccess(): Promise<void> {
    try {
      await reloadCaller(database, caller);
      for (const subscription of subscriptionsByRoom.values()) await authorize(subscription);
    } catch (error) {
      if (error instanceof ApiError) {
        socket.emit(ACCESS_ENDED_MESSAGE, toErrorResponse(error));
        socket.disconnect();
      } else {
        logger.warn({ err: error }, "socket access check failed");
      }
    }
  }

  handleMessage(socket, "subscribe", async (subscription) => {
    await authorize(subscription);
    const room = getSubscriptionRoom(caller, subscription);
    subscriptionsByRoom.set(room, subscription);
    await socket.join(room);
    return { idleMs: broadcaster.roomActivity.getIdleMs(socket.rooms) };
  });
  handleMessage(socket, "unsubscribe", async (subscription) => {
    const room = getSubscriptionRoom(caller, subscription);
    subscriptionsByRoom.delete(room);
    await socket.leave(room);
    return {};
  });

  if (caller.kind === "user") void socket.join(getRoomName("user", caller.id));
  // Polling also catches a link's expiry, which no write announces.
  const accessTimer = setInterval(checkAccess, ACCESS_CHECK_INTERVAL_MS);
  socket.on("disconnect", () => clearInterval(accessTimer));
}

/** Authenticates sockets, and admits them to rooms by the same policy as REST calls. */
export function serveSubscriptions(services: Services, io: Server): void {
  io.use(async (socket, next) => {
    try {
      socket.data.caller = await authenticateToken(
        services.database,
        String(socket.handshake.auth.token),
      );
      next();
    } catch (error) {
      const apiError = toApiError(error);
      // Socket.IO passes `data` to the client's connect_error listener.
      next(Object.assign(new Error(apiError.message), { data: toErrorResponse(apiError) }));
    }
  });
  io.on("connection", (socket) => serveSocket(services, socket));
}
