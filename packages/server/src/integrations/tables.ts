import type { Delivery, Integration, UrlUpload } from "@cropmark/contract/integrations/schemas";

export interface IntegrationRow extends Omit<
  Integration,
  "config" | "maskedSecrets" | "secret" | "webhookUrl"
> {
  /** The API key that subscribed this hook. */
  apiKeyId: string | null;
  /** Null once revoked. The row stays, because comments and versions name it as their author. */
  encryptedSetup: string | null;
  /** Of an API key, or of the token in an incoming automation's URL. */
  tokenHash: string | null;
  canWrite: boolean;
  /** Nothing is sent to the receiver before this time. */
  pausedUntil: string | null;
}

export interface DeliveryRow extends Delivery {
  sequence: number;
  deduplicationKey: string | null;
  encryptedPayload: string;
}

/** The newest snapshot of an order that was applied to a project. */
export interface StoreOrderRow {
  projectId: string;
  integrationId: string;
  externalId: string | null;
  revision: number;
  name: string;
  description: string;
  personalisation: string;
  customerEmail: string | null;
  isCancelled: boolean;
  /** The result that the store holds: null before the first, and empty while it is unknown. */
  reportedNote: string | null;
}

/** One position for artwork in an outside system, such as an order item's upload field. */
export interface ImportedFileRow {
  projectId: string;
  sourceKey: string;
  integrationId: string;
  deliveryId: string;
  encryptedSource: string;
  state: Delivery["state"];
  /** The last imported copy, whatever staff have uploaded since. */
  versionId: string | null;
  importedUrlHash: string | null;
}

/** A project whose held invitations go out once its files are ready. */
interface PendingProofRow {
  projectId: string;
}

interface UrlUploadRow extends UrlUpload {
  encryptedRequest: string;
}

declare module "knex/types/tables" {
  interface Tables {
    integrations: IntegrationRow;
    deliveries: DeliveryRow;
    storeOrders: StoreOrderRow;
    importedFiles: ImportedFileRow;
    pendingProofs: PendingProofRow;
    urlUploads: UrlUploadRow;
  }
}
