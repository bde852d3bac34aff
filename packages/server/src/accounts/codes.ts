import { randomInt } from "node:crypto";
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "@cropmark/contract/accounts/schemas";
import { ApiError, createFieldError } from "@cropmark/contract/http/errors";
import { MINUTE_MS } from "../durations.ts";
import type { RateLimit } from "../rate-limits/rate-limiter.ts";
import type { Services } from "../services.ts";
import type { Write } from "../writes/write.ts";

const CODES_PER_ADDRESS: RateLimit = {
  name: "codes-per-address",
  points: 10,
  durationSeconds: 60 * 60,
  message: "At most 10 codes are sent in an hour. Use the latest one, or try again later.",
};

const ATTEMPTS_PER_CODE: RateLimit = {
  name: "attempts-per-code",
  points: 5,
  durationSeconds: CODE_LIFETIME_MINUTES * 60,
  message: "This code is wrong or no longer works. Check it, or ask for a new one.",
};

interface CodeTarget {
  /** A code is valid only for the purpose that it was issued for, such as `guest:<id>`. */
  purpose: string;
  /** The e-mail address or phone number that the code proves. */
  address: string;
}

function hashCode({ cipher }: Services, { purpose, address }: CodeTarget, code: string): string {
  return cipher.sign("verification-code", JSON.stringify([purpose, address, code]));
}

function createWrongCodeError(): ApiError {
  return createFieldError({
    field: "code",
    code: "wrong_code",
    message: ATTEMPTS_PER_CODE.message,
  });
}

/** Returns a new code for the caller to send. It replaces the target's earlier code. */
export async function issueCode(write: Write, target: CodeTarget): Promise<string> {
  await write.rateLimiter.consume(CODES_PER_ADDRESS, target.address);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  await write
    .database("verificationCodes")
    .insert({
      ...target,
      codeHash: hashCode(write, target, code),
      expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS).toISOString(),
    })
    .onConflict(["purpose", "address"])
    .merge();
  return code;
}

/** Uses the code up, or throws a `wrong_code` error on the `code` field. */
export async function redeemCode(
  write: Write,
  { code, ...target }: CodeTarget & { code: string },
): Promise<void> {
  const { database, rateLimiter } = write;
  // A wrong code rolls this deletion back.
  const [issued] = await database("verificationCodes")
    .where(target)
    .where("expiresAt", ">", database.fn.now())
    .delete()
    .returning("codeHash");
  if (!issued) throw createWrongCodeError();

  // The limiter has its own connection, so its count of attempts survives that rollback.
  await rateLimiter.consume(ATTEMPTS_PER_CODE, issued.codeHash).catch((error: unknown) => {
    throw error instanceof ApiError ? createWrongCodeError() : error;
  });
  if (issued.codeHash !== hashCode(write, target, code)) throw createWrongCodeError();
}
