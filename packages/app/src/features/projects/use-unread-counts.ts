import { sumBy } from "es-toolkit/math";
import { useApiQuery } from "@/data/queries";

interface UnreadCounts {
  discussionCount: number;
  filesCount: number;
  countForFile: (assetId: string) => number;
  countForVersion: (versionId: string) => number;
}

/** Splits a card's unread count by where the messages are. All counts are 0 until they load. */
export function useUnreadCounts(projectId: string): UnreadCounts {
  const { data } = useApiQuery("getUnreadCounts", { params: { id: projectId } });
  const { discussionCount = 0, versions = [] } = data ?? {};
  return {
    discussionCount,
    filesCount: sumBy(versions, ({ count }) => count),
    countForFile: (id) => sumBy(versions, ({ assetId, count }) => (assetId === id ? count : 0)),
    countForVersion: (id) => versions.find(({ versionId }) => versionId === id)?.count ?? 0,
  };
}
