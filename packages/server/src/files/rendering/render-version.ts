import { RenderError } from "@cropmark/render/render-error";
import type { JobAttempt } from "../../jobs/job.ts";
import type { Services } from "../../services.ts";
import { runJobWrite } from "../../writes/run-write.ts";
import { loadVersion } from "../file-rows.ts";
import type { VersionRow } from "../tables.ts";
import { RENDER_ERROR_MESSAGES } from "./error-messages.ts";
import { queuePagesFrom } from "./later-pages.ts";
import { recordRenderEvent } from "./render-events.ts";
import { renderPage } from "./render-page.ts";

type RenderOutcome =
  | { renderState: "ready"; pageCount: number }
  | { renderState: "failed"; renderError: string };

async function renderFirstPage(
  services: Services,
  { version, attempt }: { version: VersionRow; attempt: JobAttempt },
): Promise<RenderOutcome> {
  try {
    const { pageCount } = await renderPage(services, { version, pageNumber: 1 });
    return { renderState: "ready", pageCount };
  } catch (error) {
    const isFileError = error instanceof RenderError;
    if (!isFileError && !attempt.isLast) throw error;
    services.logger.warn({ err: error, versionId: version.id }, "version failed to render");
    const code = isFileError ? error.code : "crashed";
    return { renderState: "failed", renderError: RENDER_ERROR_MESSAGES[code] };
  }
}

/** Makes a pending version ready as soon as page 1 exists, or marks it failed. */
export async function renderVersion(
  services: Services,
  { versionId }: { versionId: string },
  attempt: JobAttempt,
): Promise<void> {
  const pendingVersion = await loadVersion(services.database, versionId);
  if (pendingVersion.renderState !== "pending") return;
  const outcome = await renderFirstPage(services, { version: pendingVersion, attempt });

  await runJobWrite(services, async (write) => {
    const [version] = await write
      .database("versions")
      .where({ id: versionId, renderState: "pending" })
      .update(outcome, "*");
    if (!version) return;
    await recordRenderEvent(write, version);
    queuePagesFrom(write, { version, pageNumber: 2 });
  });
}
