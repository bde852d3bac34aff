import { createConflictError } from "@cropmark/contract/http/errors";
import { isDatabaseUnavailable } from "../database/errors.ts";
import type { Services } from "../services.ts";

/** Identifies a write, so that its repeats can be recognised. */
export interface Idempotency {
  key: string;
  /** Who sent the key and for what. The same key with another fingerprint is a conflict. */
  fingerprint: string;
  retentionMs: number;
  /** Throws when the sender may no longer read the first result. `failure` ended the repeat. */
  authorizeReplay?(failure: unknown): Promise<void>;
}

export interface WriteReceiptRow {
  key: string;
  fingerprint: string;
  encryptedResult: string;
  expiresAt: string;
}

export function createReceipt(
  { cipher }: Services,
  idempotency: Idempotency,
  result: unknown,
): WriteReceiptRow {
  return {
    key: idempotency.key,
    fingerprint: idempotency.fingerprint,
    encryptedResult: cipher.encrypt(JSON.stringify({ result })),
    expiresAt: new Date(Date.now() + idempotency.retentionMs).toISOString(),
  };
}

/**
 * Runs `action`, and answers a repeat with the first result.
 *
 * A repeat always fails and rolls back: on a rule of its own, or at the latest on the primary key
 * of its receipt. So the receipt is read only after a failure, which saves every first attempt a
 * round trip and also covers repeats that run concurrently.
 */
export async function runOrReplay<Result>(
  { database, cipher }: Services,
  idempotency: Idempotency | undefined,
  action: () => Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    // During an outage the lookup would only make the caller wait for a second timeout.
    if (!idempotency || isDatabaseUnavailable(error)) throw error;
    const receipt = await database("writeReceipts").where({ key: idempotency.key }).first();
    if (!receipt) throw error;
    if (receipt.fingerprint !== idempotency.fingerprint) {
      throw createConflictError("This Idempotency-Key was already used for a different request");
    }
    await idempotency.authorizeReplay?.(error);
    return JSON.parse(cipher.decrypt(receipt.encryptedResult)).result;
  }
}

export async function deleteExpiredReceipts({ database }: Services): Promise<void> {
  await database("writeReceipts").where("expiresAt", "<", database.fn.now()).delete();
}
