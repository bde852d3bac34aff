import type { Services } from "../../services.ts";
import { runJobWrite } from "../../writes/run-write.ts";
import type { Write } from "../../writes/write.ts";
import { loadVersion } from "../file-rows.ts";
import type { VersionRow } from "../tables.ts";
import { renderLaterPageJob } from "./jobs.ts";
import { findOrRenderPage } from "./render-page.ts";

/**
 * Each job renders one page and queues the next at the back of one serial queue. Long documents
 * therefore take turns, and together occupy a single job worker.
 */
export function queuePagesFrom(
  write: Write,
  { version, pageNumber }: { version: VersionRow; pageNumber: number },
): void {
  if (pageNumber > version.pageCount) return;
  const payload = { versionId: version.id, pageNumber };
  write.queueJob(renderLaterPageJob, payload, { queueName: renderLaterPageJob.name });
}

export async function renderLaterPage(
  services: Services,
  { versionId, pageNumber }: { versionId: string; pageNumber: number },
): Promise<void> {
  const version = await loadVersion(services.database, versionId);
  await findOrRenderPage(services, { version, pageNumber, priority: "background" });
  await runJobWrite(services, async (write) =>
    queuePagesFrom(write, { version, pageNumber: pageNumber + 1 }),
  );
}
