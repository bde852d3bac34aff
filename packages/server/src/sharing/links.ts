import { createLinkInactiveError, createNotFoundError } from "@cropmark/contract/http/errors";
import type { LinkSender } from "@cropmark/contract/sharing/schemas";
import type { Knex } from "knex";
import { generateToken, hashToken } from "../crypto/tokens.ts";
import { requireRow } from "../database/rows.ts";
import type { Write } from "../writes/write.ts";
import type { ShareLinkRow } from "./tables.ts";

type LinkValues = Pick<ShareLinkRow, "id" | "projectId" | "permission"> &
  Partial<Pick<ShareLinkRow, "reviewerId" | "allowDownload" | "expiresAt">>;

export async function insertLink(write: Write, values: LinkValues): Promise<ShareLinkRow> {
  const token = generateToken();
  const row = {
    ...values,
    tokenHash: hashToken(token),
    encryptedToken: write.cipher.encrypt(token),
    creatorName: write.actor.name,
    isCreatedByUser: write.actor.kind === "user",
  };
  return requireRow(await write.database("shareLinks").insert(row, "*"));
}

export interface Link extends ShareLinkRow, LinkSender {
  workspaceId: string;
  projectName: string;
  isActive: boolean;
}

const SELECT_LINK_SQL = `
  select share_links.*, projects.workspace_id, projects.name as project_name,
    workspaces.name as workspace_name,
    case when is_created_by_user then creator_name end as sender_name,
    not revoked and (expires_at is null or expires_at > now()) and projects.status <> 'archived'
      as is_active
  from share_links
  join projects on projects.id = share_links.project_id
  join workspaces on workspaces.id = projects.workspace_id
  where share_links.?? = ?
  order by revoked
  limit 1`;

async function findLink(
  database: Knex,
  [column, value]: ["id" | "tokenHash" | "reviewerId", string],
): Promise<Link | undefined> {
  const { rows } = await database.raw<{ rows: Link[] }>(SELECT_LINK_SQL, [column, value]);
  return rows[0];
}

export function findLinkById(database: Knex, id: string): Promise<Link | undefined> {
  return findLink(database, ["id", id]);
}

export function findLinkByToken(database: Knex, token: string): Promise<Link | undefined> {
  return findLink(database, ["tokenHash", hashToken(token)]);
}

/** Throws 404 for an unknown token, and 410 for a link that has ended. */
export async function requireActiveLink(database: Knex, token: string): Promise<Link> {
  const link = await findLinkByToken(database, token);
  if (!link) throw createNotFoundError();
  if (!link.isActive) throw createLinkInactiveError();
  return link;
}

/** A reviewer has at most one personal link that is not revoked. */
export async function findActivePersonalLink(
  database: Knex,
  reviewerId: string,
): Promise<Link | undefined> {
  const link = await findLink(database, ["reviewerId", reviewerId]);
  return link?.isActive ? link : undefined;
}
