import type { Services } from "../../services.ts";
import { runJobWrite } from "../../writes/run-write.ts";
import type { Write } from "../../writes/write.ts";
import { loadVersion } from "../file-rows.ts";
import { redrawPressPagesJob } from "./jobs.ts";
import { queuePagesFrom } from "./later-pages.ts";
import { recordRenderEvent } from "./render-events.ts";

const AWAITS_PRESS_VIEW_SQL = "info->>'pressView' = 'unavailable'";

/** At start: warns that Ghostscript is missing, or redraws the pages drawn without it. */
export async function checkPressView(services: Services): Promise<void> {
  if (!(await services.renderer.isPressViewAvailable())) {
    services.logger.warn(
      "Ghostscript 10 or later (gs) is not on PATH, so PDF pages are shown without overprint. Install it and restart to redraw them.",
    );
    return;
  }
  const stalePage = await services.database("pages").whereRaw(AWAITS_PRESS_VIEW_SQL).first();
  if (!stalePage) return;
  await runJobWrite(services, async (write) =>
    write.queueJob(redrawPressPagesJob, {}, { jobKey: redrawPressPagesJob.name }),
  );
}

/** A page without a row is rendered again, on request or in the background. */
async function discardStalePages(write: Write, versionId: string): Promise<void> {
  await write.database("pages").where({ versionId }).whereRaw(AWAITS_PRESS_VIEW_SQL).delete();
  const version = await loadVersion(write.database, versionId);
  await recordRenderEvent(write, version);
  queuePagesFrom(write, { version, pageNumber: 1 });
}

export async function redrawPressPages(services: Services): Promise<void> {
  const versions = await services
    .database("pages")
    .whereRaw(AWAITS_PRESS_VIEW_SQL)
    .distinct("versionId");
  for (const { versionId } of versions) {
    await runJobWrite(services, (write) => discardStalePages(write, versionId));
  }
}
