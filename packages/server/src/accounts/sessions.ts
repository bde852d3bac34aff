import { randomUUID } from "node:crypto";
import type { Session } from "@cropmark/contract/accounts/schemas";
import { createUnauthenticatedError } from "../access/authenticate.ts";
import { generateToken, hashToken, TOKEN_PREFIXES } from "../crypto/tokens.ts";
import { DAY_MS, HOUR_MS } from "../durations.ts";
import type { Write } from "../writes/write.ts";
import { toUser } from "./profile.ts";
import type { UserRow } from "./tables.ts";

const TOKEN_LIFETIMES_MS = { access: HOUR_MS, refresh: 90 * DAY_MS };

interface TokenOwner extends UserRow {
  sessionId: string;
  generation: number;
}

async function issueTokens(write: Write, owner: TokenOwner): Promise<Session> {
  const tokens = { access: generateToken(TOKEN_PREFIXES.user), refresh: generateToken("cmr_") };
  await write.database("sessionTokens").insert(
    (["access", "refresh"] as const).map((kind) => ({
      kind,
      tokenHash: hashToken(tokens[kind]),
      sessionId: owner.sessionId,
      generation: owner.generation,
      expiresAt: new Date(Date.now() + TOKEN_LIFETIMES_MS[kind]).toISOString(),
    })),
  );
  return { token: tokens.access, refreshToken: tokens.refresh, user: toUser(write, owner) };
}

export async function startSession(write: Write, user: UserRow): Promise<Session> {
  const sessionId = randomUUID();
  await write.database("sessions").insert({ id: sessionId, userId: user.id });
  return issueTokens(write, { ...user, sessionId, generation: 0 });
}

/**
 * A refresh token stays valid until a later one is used, which proves that the client received
 * its replacement. So a lost reply, or two tabs that refresh at once, signs nobody out.
 */
export async function refreshSession(write: Write, refreshToken: string): Promise<Session> {
  const { database } = write;
  const owner = await database("sessionTokens")
    .join("sessions", "sessions.id", "sessionTokens.sessionId")
    .join("users", "users.id", "sessions.userId")
    .where({ tokenHash: hashToken(refreshToken), kind: "refresh" })
    .where("expiresAt", ">", database.fn.now())
    .forNoKeyUpdate("sessions")
    .first<TokenOwner | undefined>("users.*", "sessionId", "generation");
  if (!owner) throw createUnauthenticatedError();

  await database("sessionTokens")
    .where({ sessionId: owner.sessionId, kind: "refresh" })
    .where("generation", "<", owner.generation)
    .delete();
  return issueTokens(write, { ...owner, generation: owner.generation + 1 });
}

export async function logOut({ database }: Write, refreshToken: string): Promise<void> {
  const sessionIds = database("sessionTokens")
    .where({ tokenHash: hashToken(refreshToken) })
    .select("sessionId");
  await database("sessions").whereIn("id", sessionIds).delete();
}

export async function endSessions(
  { database }: Write,
  { userId, exceptSessionId }: { userId: string; exceptSessionId?: string },
): Promise<void> {
  const sessions = database("sessions").where({ userId });
  if (exceptSessionId) sessions.whereNot({ id: exceptSessionId });
  await sessions.delete();
}
