import { createNotFoundError } from "@cropmark/contract/http/errors";
import { buildApiUrl } from "@cropmark/contract/http/route-path";
import { sharingRoutes } from "@cropmark/contract/sharing/routes";
import type { LinkPreview } from "@cropmark/contract/sharing/schemas";
import { findResourceScope } from "../access/resources.ts";
import { loadCurrentVersions } from "../approvals/load-review.ts";
import { requireRow } from "../database/rows.ts";
import { loadVersion } from "../files/file-rows.ts";
import { addPageUrls } from "../files/media-urls.ts";
import { loadRenderedPage } from "../files/pages.ts";
import { sendPageImage } from "../files/send-media.ts";
import type { Exchange } from "../http/handlers.ts";
import type { Services } from "../services.ts";
import { findLinkByToken, type Link, requireActiveLink } from "./links.ts";

/** Page 1 of a version, at a URL that works before the link's guest has entered. */
export async function findLinkPreview(
  services: Services,
  { link, versionId }: { link: Link; versionId: string },
): Promise<LinkPreview | null> {
  const { database, cipher, settings } = services;
  const version = await loadVersion(database, versionId);
  if (version.renderState !== "ready") return null;
  const { page } = await loadRenderedPage(services, { id: versionId, page: 1 });

  if (link.reviewerId !== null) {
    const { id } = requireRow(await database("guests").where({ shareLinkId: link.id }));
    return { ...addPageUrls(services, { caller: { kind: "guest", id }, page }), versionId };
  }
  const url = buildApiUrl(settings.publicUrl, {
    route: sharingRoutes.getLinkPreview,
    params: { id: versionId },
  });
  const query = new URLSearchParams({
    pressView: page.info.pressView,
    grant: cipher.decrypt(link.encryptedToken),
  });
  return { ...page.info, previewUrl: `${url}?${query}`, versionId };
}

/** The picture that `/review/:token` opens on, or null when there is none. Changes nothing. */
export async function findOpeningPreview(
  services: Services,
  { token, versionId }: { token: string; versionId?: string },
): Promise<LinkPreview | null> {
  const link = await findLinkByToken(services.database, token);
  if (!link?.isActive) return null;
  const files = await loadCurrentVersions(services.database, link.projectId);
  const file = versionId ? files.find((each) => each.versionId === versionId) : files[0];
  return file ? findLinkPreview(services, { link, versionId: file.versionId }) : null;
}

export async function sendLinkPreview(
  services: Services,
  { authorize, httpResponse }: Exchange<"getLinkPreview">,
): Promise<void> {
  const { params, query } = await authorize();
  const link = await requireActiveLink(services.database, query.grant);
  const lookup = { resource: "version", id: params.id, userId: null, lockProject: false } as const;
  const scope = await findResourceScope(services.database, lookup);
  if (scope?.projectId !== link.projectId || scope.isTeamOnly) throw createNotFoundError();
  const { page } = await loadRenderedPage(services, { id: params.id, page: 1 });
  await sendPageImage(services, { response: httpResponse, page, kind: "preview" });
}
