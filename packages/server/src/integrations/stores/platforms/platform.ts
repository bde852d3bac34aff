import type { StoreConfig } from "@cropmark/contract/integrations/configs";
import type { ProjectStatus } from "@cropmark/contract/projects/schemas";
import type { OutboundSettings } from "../../../outbound/open-request.ts";
import type { StoreNotice } from "../order.ts";

export interface StoreAccount extends StoreConfig {
  /** Without a trailing slash. */
  storeUrl: string;
  settings: OutboundSettings;
}

export interface ProofResult {
  externalId: string;
  status: Exclude<ProjectStatus, "archived">;
  note: string;
}

export interface StorePlatform {
  signatureHeader: string;
  topicHeader: string;
  parseNotice(topic: string, body: unknown): StoreNotice;
  checkCredentials(account: StoreAccount): Promise<void>;
  writeResult(account: StoreAccount, result: ProofResult): Promise<void>;
}
