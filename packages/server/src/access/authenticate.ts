import { ApiError, createLinkInactiveError } from "@cropmark/contract/http/errors";
import type { Knex } from "knex";
import { hashToken, TOKEN_PREFIXES } from "../crypto/tokens.ts";
import { runPrepared } from "../database/rows.ts";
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

const SELECT_INTEGRATION = `
  select 'integration' as kind, id, name, workspace_id, can_write from integrations where active`;

/** Each query takes one parameter and returns at most one caller. */
const CALLER_QUERIES = {
  userByToken: `${SELECT_SESSION}
    join session_tokens on session_tokens.session_id = sessions.id
    where session_tokens.token_hash = ? and session_tokens.kind = 'access'
      and session_tokens.expires_at > now()`,
  userByCredentialId: `${SELECT_SESSION} where sessions.id = ?`,
  guestByToken: `${SELECT_GUEST}
    join guest_tokens on guest_tokens.guest_id = guests.id where guest_tokens.token_hash = ?`,
  guestByCredentialId: `${SELECT_GUEST} where guests.id = ?`,
  integrationByToken: `
    with caller as (${SELECT_INTEGRATION} and token_hash = ?),
    last_use as (
      update integrations set last_used_at = now() where id = (select id from caller)
        and (last_used_at is null or last_used_at < now() - interval '1 minute')
    )
    select * from caller`,
  integrationByCredentialId: `${SELECT_INTEGRATION} and id = ?`,
};

const UNAUTHENTICATED_MESSAGES: Record<Caller["kind"], string> = {
  user: "Sign in to continue",
  guest: "Open your link again to continue",
  integration: "This API key is unknown or was revoked",
};

interface CallerLookup {
  kind: Caller["kind"];
  by: "Token" | "CredentialId";
  value: string;
}

export function createUnauthenticatedError(kind: Caller["kind"] = "user"): ApiError {
  return new ApiError({ code: "unauthenticated", message: UNAUTHENTICATED_MESSAGES[kind] });
}

async function queryCaller(database: Knex, { kind, by, value }: CallerLookup): Promise<Caller> {
  const query = `${kind}By${by}` as const;
  const [caller] = await runPrepared<Caller & { isLinkInactive?: boolean | null }>(
    query,
    database.raw(CALLER_QUERIES[query], [value]),
  );
  if (!caller) throw createUnauthenticatedError(kind);
  if (caller.isLinkInactive) throw createLinkInactiveError();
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
  return queryCaller(database, { kind, by: "Token", value: hashToken(token) });
}

/** Loads a caller that was authenticated earlier, and throws if its credential has ended since. */
export function reloadCaller(database: Knex, caller: CallerReference): Promise<Caller> {
  return queryCaller(database, {
    kind: caller.kind,
    by: "CredentialId",
    value: getCredentialId(caller),
  });
}
