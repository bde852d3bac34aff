import { json } from "node:stream/consumers";
import { type Comparison, comparisonSchema } from "@cropmark/contract/comparisons/schemas";
import { createNotFoundError } from "@cropmark/contract/http/errors";
import { routes } from "@cropmark/contract/route-table";
import type { PageAddress } from "@cropmark/render/readers/reader";
import { authorizeCaller } from "../access/policy.ts";
import { loadRenderedPage } from "../files/pages.ts";
import { rethrowAsApiError } from "../files/rendering/error-messages.ts";
import { getComparisonKey } from "../files/storage-keys.ts";
import type { RenderedPage, VersionRow } from "../files/tables.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";

async function getPageAddress(
  { storage }: Services,
  { version, page }: { version: VersionRow; page: RenderedPage },
): Promise<PageAddress> {
  return { filePath: await storage.getLocalPath(version.storagePath), pageNumber: page.number };
}

export async function getComparison(
  services: Services,
  { params, query, caller, grant }: ApiRequest<"getComparison">,
): Promise<Comparison> {
  const { database, storage, renderer, logger } = services;
  const olderGrant = await authorizeCaller(database, {
    caller,
    access: routes.getComparison.access,
    id: query.olderVersionId,
    mode: "read",
  });
  if (olderGrant.projectId !== grant.projectId) throw createNotFoundError();

  const [older, newer] = await Promise.all([
    loadRenderedPage(services, { id: query.olderVersionId, page: query.olderPage }),
    loadRenderedPage(services, { id: params.id, page: query.page }),
  ]);
  const key = getComparisonKey(older.page, newer.page);
  const cachedFile = await storage.read(key);
  if (cachedFile) return comparisonSchema.parse(await json(cachedFile.stream));

  const input = {
    ...(await getPageAddress(services, newer)),
    older: await getPageAddress(services, older),
  };
  const comparison = await renderer.comparePages(input).catch(rethrowAsApiError);
  await storage.write(key, Buffer.from(JSON.stringify(comparison))).catch((error: unknown) => {
    logger.warn({ err: error, key }, "could not cache a comparison");
  });
  return comparison;
}
