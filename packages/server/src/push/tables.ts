import type { PushPlatform } from "@cropmark/contract/push/routes";

interface PushDeviceRow {
  /** The row is deleted with its session, so signing out stops the device's notifications. */
  sessionId: string;
  platform: PushPlatform;
  deviceToken: string;
  createdAt: string;
}

declare module "knex/types/tables" {
  interface Tables {
    pushDevices: PushDeviceRow;
  }
}
