import { useIdentity } from "@/data/data-context";
import { useApiQuery } from "@/data/queries";

/** False for a view-only guest, and in an archived project. */
export function useCanComment(projectId: string): boolean {
  const identity = useIdentity();
  const { data: isArchived } = useApiQuery(
    "getProject",
    { params: { id: projectId } },
    { select: (project) => project.status === "archived", refetchOnMount: false },
  );
  return !isArchived && (identity.kind !== "guest" || identity.permission === "comment");
}
