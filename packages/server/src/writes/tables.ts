import type { WriteReceiptRow } from "./receipts.ts";
import type { RecordedEvent } from "./write.ts";

interface ActivityEventRow extends Omit<RecordedEvent, "payload"> {
  payload: unknown;
  sequence: number;
  transactionId: string;
}

declare module "knex/types/tables" {
  interface Tables {
    activityEvents: ActivityEventRow;
    writeReceipts: WriteReceiptRow;
  }
}
