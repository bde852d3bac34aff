import type { Session } from "@cropmark/contract/accounts/schemas";
import { ApiError, createFieldError } from "@cropmark/contract/http/errors";
import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";
import type { Exchange } from "../http/handlers.ts";
import type { RateLimit } from "../rate-limits/rate-limiter.ts";
import type { Services } from "../services.ts";
import { endSessions, startSession } from "./sessions.ts";
import type { UserRow } from "./tables.ts";

const FAILURES_PER_ADDRESS_AND_CLIENT: RateLimit = {
  name: "password-failures",
  points: 10,
  durationSeconds: 15 * 60,
  message: "Too many wrong passwords. Wait 15 minutes, or sign in with a code.",
};

const FAILURES_PER_CLIENT: RateLimit = {
  ...FAILURES_PER_ADDRESS_AND_CLIENT,
  name: "password-failures-per-client",
  points: 300,
};

// Argon2 runs on libuv's four threads, which file I/O also needs.
const limitConcurrency = pLimit(2);

export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => hash(password));
}

async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash) return limitConcurrency(() => verify(passwordHash, password));
  // Takes as long as a real check, so that timing does not reveal which addresses have accounts.
  await hashPassword(password);
  return false;
}

interface PasswordAttempt {
  email: string;
  password: string;
  clientAddress: string;
}

/** Returns a filter that matches the user only while the verified password is still theirs. */
async function authenticatePassword(
  { database, rateLimiter }: Services,
  { email, password, clientAddress }: PasswordAttempt,
): Promise<Pick<UserRow, "id" | "passwordHash"> | null> {
  const limits = [
    [FAILURES_PER_ADDRESS_AND_CLIENT, `${email} ${clientAddress}`],
    [FAILURES_PER_CLIENT, clientAddress],
  ] as const;
  for (const [limit, key] of limits) await rateLimiter.consume(limit, key);

  const user = await database("users").where({ email }).first("id", "passwordHash");
  if (!(await verifyPassword(user?.passwordHash ?? null, password))) return null;

  for (const [limit, key] of limits) await rateLimiter.refund(limit, key);
  return user ?? null;
}

export async function logIn(services: Services, exchange: Exchange<"logIn">): Promise<Session> {
  const { body, clientAddress } = await exchange.authorize();
  const userFilter = await authenticatePassword(services, { ...body, clientAddress });

  return exchange.runWrite(async (write) => {
    const user = userFilter && (await write.database("users").where(userFilter).forShare().first());
    if (!user)
      throw new ApiError({ code: "wrong_credentials", message: "Wrong e-mail or password" });
    return startSession(write, user);
  });
}

export async function changePassword(
  services: Services,
  exchange: Exchange<"changePassword">,
): Promise<void> {
  const { body, caller, clientAddress } = await exchange.authorize();
  const attempt = { email: caller.email, password: body.currentPassword, clientAddress };
  const userFilter = await authenticatePassword(services, attempt);
  const passwordHash = userFilter && (await hashPassword(body.password));

  await exchange.runWrite(async (write) => {
    const updatedCount =
      userFilter && (await write.database("users").where(userFilter).update({ passwordHash }));
    if (!updatedCount) {
      throw createFieldError({
        field: "currentPassword",
        code: "wrong_credentials",
        message: "This isn’t your current password",
      });
    }
    await endSessions(write, { userId: caller.id, exceptSessionId: caller.sessionId });
  });
}
