import { loadProject } from "../../projects/project-rows.ts";
import type { Write } from "../../writes/write.ts";
import { loadAsset } from "../file-rows.ts";
import type { VersionRow } from "../tables.ts";

/** Records the event that matches the version's render state. */
export async function recordRenderEvent(write: Write, version: VersionRow): Promise<void> {
  const { projectId, assetId, renderError } = version;
  const { workspaceId } = await loadProject(write.database, projectId);
  const asset = await loadAsset(write.database, assetId);
  const teamOnly = asset.withdrawnAt !== null;
  const payload = {
    assetId,
    assetTitle: asset.title,
    versionId: version.id,
    versionNumber: version.number,
  };
  write.recordEvent(
    { workspaceId, projectId },
    renderError === null
      ? { type: "version.rendered", payload, teamOnly }
      : { type: "version.render_failed", payload: { ...payload, renderError }, teamOnly },
  );
}
