export const PUSH_TIMEOUT_MS = 15_000;

export interface PushMessage {
  title: string;
  body: string;
  /** The app path that a tap opens. */
  path: string;
}

export interface PushSender {
  /** Resolves to "unregistered" when the token is no longer valid. Rejects on any other failure. */
  send(deviceToken: string, message: PushMessage): Promise<"sent" | "unregistered">;
}
