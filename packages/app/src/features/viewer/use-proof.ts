import type { Asset, Version } from "@cropmark/contract/files/schemas";
import type { ProjectSummary } from "@cropmark/contract/projects/schemas";
import { useApiQuery, useWholeList } from "@/data/queries";
import { useSubscription } from "@/data/use-subscription";

/** Covers a `version.rendered` event that was missed while the socket was connecting. */
const PENDING_POLL_INTERVAL_MS = 3000;

/** One version, with the file and the project that it belongs to. */
export interface Proof {
  project: ProjectSummary;
  /** The files under review, and `asset` even if it has been withdrawn. */
  assets: Asset[];
  asset: Asset;
  version: Version;
  /** The versions of `asset`, newest first. Holds only `version` until the list has loaded. */
  versions: Version[];
}

interface ProofQuery {
  /** Null when the project has no such file. */
  data: Proof | null | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => unknown;
}

/** Loads the version `versionId`, or else the current version of the project's first file. */
export function useProof(projectId: string, versionId: string | undefined): ProofQuery {
  useSubscription("project", projectId);
  const projectQuery = useApiQuery("getProject", { params: { id: projectId } });
  const assetsQuery = useWholeList("listAssets", { params: { id: projectId } });
  const allAssets = assetsQuery.data;

  const id = versionId ?? allAssets?.find((asset) => !asset.withdrawnAt)?.currentVersionId;
  const versionQuery = useApiQuery(
    "getVersion",
    { params: { id: id ?? "" } },
    {
      enabled: id !== undefined,
      refetchInterval: ({ state }) =>
        state.data?.renderState === "pending" && PENDING_POLL_INTERVAL_MS,
    },
  );
  const version =
    versionQuery.data ?? allAssets?.find((asset) => asset.currentVersionId === id)?.currentVersion;
  const versionsQuery = useWholeList(
    "listVersions",
    { params: { id: version?.assetId ?? "" } },
    { enabled: version !== undefined },
  );

  function getProof(): ProofQuery["data"] {
    const project = projectQuery.data;
    if (!project || !allAssets || (id && !version)) return undefined;
    const asset = allAssets.find((candidate) => candidate.id === version?.assetId);
    if (!asset || !version) return assetsQuery.isFetching ? undefined : null;
    const assets = allAssets.filter((other) => other === asset || !other.withdrawnAt);
    return { project, assets, asset, version, versions: versionsQuery.data ?? [version] };
  }

  const queries = [projectQuery, assetsQuery, versionQuery];
  const failedQueries = queries.filter((query) => query.isError);
  return {
    data: getProof(),
    error: failedQueries[0]?.error ?? null,
    isPaused: queries.some((query) => query.isPaused),
    refetch: () => Promise.all(failedQueries.map((query) => query.refetch())),
  };
}
