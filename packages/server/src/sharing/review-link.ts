import { createNotFoundError } from "@cropmark/contract/http/errors";
import type { ActiveLink, ReviewLink } from "@cropmark/contract/sharing/schemas";
import type { Knex } from "knex";
import { loadCurrentVersions } from "../approvals/load-review.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import { findLinkPreview } from "./link-preview.ts";
import { findLinkByToken, type Link } from "./links.ts";

async function getLinkKind(database: Knex, link: Link): Promise<ActiveLink["kind"]> {
  if (link.reviewerId === null) return "shared";
  const reviewer = await database("reviewers").where({ id: link.reviewerId }).first("userId");
  return reviewer?.userId ? "member" : "personal";
}

export async function getReviewLink(
  services: Services,
  { params }: ApiRequest<"getReviewLink">,
): Promise<ReviewLink> {
  const { database } = services;
  const link = await findLinkByToken(database, params.token);
  if (!link) throw createNotFoundError();
  const { senderName, workspaceName, projectId, projectName, permission } = link;
  if (!link.isActive) return { state: "inactive", senderName, workspaceName };

  const [firstFile] = await loadCurrentVersions(database, projectId);
  return {
    state: "active",
    kind: await getLinkKind(database, link),
    senderName,
    workspaceName,
    projectId,
    projectName,
    permission,
    firstVersionId: firstFile?.versionId ?? null,
    preview: firstFile
      ? await findLinkPreview(services, { link, versionId: firstFile.versionId })
      : null,
  };
}
