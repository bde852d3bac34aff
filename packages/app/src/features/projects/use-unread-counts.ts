import type { Asset } from "@cropmark/contract/files/schemas";
import { sumBy } from "es-toolkit/math";
import { useApiQuery } from "@/data/queries";

interface UnreadCounts {
  discussionCount: number;
  filesCount: number;
  countForEarlierVersions: (asset: Asset) => number;
  countForVersion: (versionId: string) => number;
}

/** Splits a card's unread count by where the messages are. All counts are 0 until they load. */
export function useUnreadCounts(projectId: string): UnreadCounts {
  const { data } = useApiQuery("getUnreadCounts", { params: { id: projectId } });
  const { discussionCount = 0, versions = [] } = data ?? {};
  return {
    discussionCount,
    filesCount: sumBy(versions, ({ count }) => count),
    countForEarlierVersions: ({ id, currentVersionId }) =>
      sumBy(versions, ({ assetId, versionId, count }) =>
        assetId === id && versionId !== currentVersionId ? count : 0,
      ),
    countForVersion: (id) => versions.find(({ versionId }) => versionId === id)?.count ?? 0,
  };
}
