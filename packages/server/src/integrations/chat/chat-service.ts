import type { Reply } from "../../outbound/send-request.ts";

/** Every field but `url` and `color` can hold users' text. */
export interface ChatMessage {
  title: string;
  summary: string;
  quote: string | null;
  footer: string;
  url: string;
  color: number;
}

export const LINK_LABEL = "Open in Cropmark";

export interface ChatService {
  /** The least time between two posts to one webhook. */
  intervalMs: number;
  /** Added to the webhook's URL. */
  query?: Record<string, string>;
  formatBody(message: ChatMessage): object;
  /** For a service that gives its retry delay elsewhere than in the Retry-After header. */
  readRetryAfterSeconds?(reply: Reply): number | undefined;
}
