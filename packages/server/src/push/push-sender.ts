import type { PushData } from "@cropmark/contract/push/routes";

export const PUSH_TIMEOUT_MS = 15_000;

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

export interface PushSender {
  /** Resolves to "unregistered" when the token is no longer valid. Rejects on any other failure. */
  send(deviceToken: string, message: PushMessage): Promise<"sent" | "unregistered">;
}
