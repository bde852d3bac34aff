import { getReviewPath } from "@cropmark/contract/app-paths";
import type { EventContent } from "@cropmark/contract/event-table";
import type { List } from "@cropmark/contract/http/pagination";
import type { ShareLink } from "@cropmark/contract/sharing/schemas";
import { paginateQuery } from "../database/pagination.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import type { Write } from "../writes/write.ts";
import { insertLink } from "./links.ts";
import type { ShareLinkRow } from "./tables.ts";

function toShareLink({ cipher, settings }: Services, link: ShareLinkRow): ShareLink {
  const token = cipher.decrypt(link.encryptedToken);
  return { ...link, token, url: settings.publicUrl + getReviewPath(token) };
}

function toEventPayload(link: ShareLinkRow): EventContent<"share_link.created">["payload"] {
  const { id, permission, allowDownload, expiresAt } = link;
  return { shareLinkId: id, permission, allowDownload, expiresAt };
}

export async function createShareLink(
  write: Write,
  { grant, body }: ApiRequest<"createShareLink">,
): Promise<ShareLink> {
  const link = await insertLink(write, { ...body, id: write.key, projectId: grant.projectId });
  write.recordEvent(grant, { type: "share_link.created", payload: toEventPayload(link) });
  return toShareLink(write, link);
}

export async function listShareLinks(
  services: Services,
  { grant: { projectId }, query }: ApiRequest<"listShareLinks">,
): Promise<List<ShareLink>> {
  const sharedLinks = services.database("shareLinks").where({ projectId, reviewerId: null });
  const page = await paginateQuery<ShareLinkRow>(sharedLinks, {
    ...query,
    orderBy: ["createdAt", "id"],
    direction: "desc",
  });
  return { ...page, items: page.items.map((link) => toShareLink(services, link)) };
}

export async function revokeShareLink(
  write: Write,
  { grant, params }: ApiRequest<"revokeShareLink">,
): Promise<void> {
  const [link] = await write
    .database("shareLinks")
    .where({ id: params.id, revoked: false })
    .update({ revoked: true }, "*");
  if (link) write.recordEvent(grant, { type: "share_link.revoked", payload: toEventPayload(link) });
}
