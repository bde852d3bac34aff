import { ApiError, createLinkInactiveError } from "@cropmark/contract/http/errors";
import type { Knex } from "knex";
import { hashToken, TOKEN_PREFIXES } from "../crypto/tokens.ts";
import { runBatched } from "../database/batched-query.ts";
import { type Caller, type CallerReference, getCredentialId } from "./callers.ts";

const SELECT_SESSION = `
  select 'user' as kind, users.id, users.display_name as name, users.email, users.avatar_id,
    sessions.id as session_id
  from sessions join users on users.id = sessions.user_id`;

const SELECT_GUEST = `
  select 'guest' as kind, guests.id, guests.name, guests.email, guests.confirmed_at,
    guests.reviewer_id, guests.share_link_id, share_links.project_id, share_links.permission,
    share_links.allow_download,
    share_links.revoked or share_links.expires_at <= now() or projects.status = 'archived'
      or guests.removed_at is not null as is_link_inactive
  from guests
  join share_links on share_links.id = guests.share_link_id
  join projects on projects.id = share_links.project_id`;

const INTEGRATION_COLUMNS = "'integration' as kind, id, name, workspace_id, can_write";

/** Each query returns at most one caller. */
const CALLER_QUERIES = {
  userByToken: `${SELECT_SESSION}
    join session_tokens on session_tokens.session_id = sessions.id
    where token_hash = key."tokenHash" and session_tokens.kind = 'access'
      and session_tokens.expires_at > now()`,
  userByCredentialId: `${SELECT_SESSION} where sessions.id = key."credentialId"`,
  guestByToken: `${SELECT_GUEST}
    join guest_tokens on guest_tokens.guest_id = guests.id
    where guest_tokens.token_hash = key."tokenHash"`,
  guestByCredentialId: `${SELECT_GUEST} where guests.id = key."credentialId"`,
  integrationByToken: `
    select ${INTEGRATION_COLUMNS},
      last_used_at is null or last_used_at < now() - interval '1 minute' as is_last_use_stale
    from integrations where active and token_hash = key."tokenHash"`,
  integrationByCredentialId: `
    select ${INTEGRATION_COLUMNS} from integrations where active and id = key."credentialId"`,
};

const UNAUTHENTICATED_MESSAGES: Record<Caller["kind"], string> = {
  user: "Sign in to continue",
  guest: "Open your link again to continue",
  integration: "This API key is unknown or was revoked",
};

type CallerKey = { tokenHash: string } | { credentialId: string };

type CallerRow = Caller & { isLinkInactive?: boolean | null; isLastUseStale?: boolean };

export function createUnauthenticatedError(kind: Caller["kind"] = "user"): ApiError {
  return new ApiError({ code: "unauthenticated", message: UNAUTHENTICATED_MESSAGES[kind] });
}

async function queryCaller(
  database: Knex,
  { kind, key }: { kind: Caller["kind"]; key: CallerKey },
): Promise<Caller> {
  const name = `${kind}By${"tokenHash" in key ? "Token" : "CredentialId"}` as const;
  const [caller] = await runBatched<CallerRow>(database, {
    name,
    keyColumns: '"tokenHash" text, "credentialId" uuid',
    sql: CALLER_QUERIES[name],
    key,
  });
  if (!caller) throw createUnauthenticatedError(kind);
  if (caller.isLinkInactive) throw createLinkInactiveError();
  if (caller.isLastUseStale)
    await database("integrations")
      .where({ id: caller.id })
      .update({ lastUsedAt: database.fn.now() });
  return caller;
}

/** Throws 401 for an unknown or expired token, and 410 for a guest whose link has ended. */
export async function authenticateToken(database: Knex, token: string): Promise<Caller> {
  const kinds = ["user", "guest", "integration"] as const;
  const kind = kinds.find((candidate) => token.startsWith(TOKEN_PREFIXES[candidate]));
  if (!kind) {
    const message = `This is not a Cropmark token. An API key starts with ${TOKEN_PREFIXES.integration}`;
    throw new ApiError({ code: "unauthenticated", message });
  }
  return queryCaller(database, { kind, key: { tokenHash: hashToken(token) } });
}

/** Loads a caller that was authenticated earlier, and throws if its credential has ended since. */
export function reloadCaller(database: Knex, caller: CallerReference): Promise<Caller> {
  return queryCaller(database, {
    kind: caller.kind,
    key: { credentialId: getCredentialId(caller) },
  });
}
