import type { Asset } from "@cropmark/contract/files/schemas";
import type { ProjectSummary } from "@cropmark/contract/projects/schemas";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Connection } from "../core/account.ts";
import { loadDocumentRecord } from "../core/document-records.ts";
import { ignoreNotFound, listActiveAssets } from "../core/lookups.ts";
import { usePanel } from "./panel-context.ts";

export const POLL_INTERVAL_MS = 10_000;
const RENDER_POLL_INTERVAL_MS = 1_000;

interface ProjectFiles {
  project: ProjectSummary;
  assets: Asset[];
}

export interface LinkedFile {
  project: ProjectSummary;
  asset: Asset;
}

async function loadProjectFiles(connection: Connection, projectId: string): Promise<ProjectFiles> {
  const [project, assets] = await Promise.all([
    connection.api.call("getProject", { params: { id: projectId } }),
    listActiveAssets(connection, projectId),
  ]);
  return { project, assets };
}

export function useProjectFiles(projectId: string): UseQueryResult<ProjectFiles> {
  const { connection } = usePanel();
  return useQuery({
    queryKey: ["projectFiles", projectId],
    queryFn: () => loadProjectFiles(connection, projectId),
    refetchInterval: ({ state }) =>
      state.data?.assets.some(({ currentVersion }) => currentVersion.renderState === "pending")
        ? RENDER_POLL_INTERVAL_MS
        : POLL_INTERVAL_MS,
  });
}

/** The file that a document was last sent as, or null when that file is gone or out of reach. */
export function useLinkedFile(documentKey: string): UseQueryResult<LinkedFile | null> {
  const { connection } = usePanel();
  return useQuery({
    queryKey: ["linkedFile", documentKey],
    async queryFn() {
      const { link } = await loadDocumentRecord(connection, documentKey);
      const files =
        link && (await loadProjectFiles(connection, link.projectId).catch(ignoreNotFound));
      const asset = files?.assets.find(({ id }) => id === link?.assetId);
      return files && asset ? { project: files.project, asset } : null;
    },
  });
}
