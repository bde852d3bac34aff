import type { IntegrationKind } from "@cropmark/contract/integrations/configs";
import type { Connection } from "../connections/connection.ts";

/** What a service's handler receives. The handler throws when the attempt fails. */
export interface DeliveryAttempt<Kind extends IntegrationKind> {
  /** The same on every attempt. */
  id: string;
  topic: string;
  payload: string;
  connection: Connection<Kind>;
}

export interface DeliveryResult {
  /** Replaces the summary that the delivery was queued with. */
  summary?: string;
  /** How long the receiver's rate limit holds up the next delivery. */
  pauseMs?: number;
}
