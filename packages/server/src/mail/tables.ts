export interface OutgoingMailRow {
  id: string;
  /** Erased once the mail leaves the queue, because it can hold a code or a personal link. */
  encryptedMessage: string | null;
  state: "queued" | "sent" | "failed";
  /** Also set while a queued mail waits for a retry. */
  lastError: string | null;
  createdAt: string;
  sentAt: string | null;
}

declare module "knex/types/tables" {
  interface Tables {
    outgoingMails: OutgoingMailRow;
  }
}
