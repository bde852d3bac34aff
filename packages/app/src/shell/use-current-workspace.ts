import type { Workspace } from "@cropmark/contract/workspaces/schemas";
import { useGlobalSearchParams } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useApiQuery, useWholeList } from "@/data/queries";
import { secureStorage } from "@/device/secure-storage";

// This storage is synchronous, so the first render already knows which board to open.
const useLastWorkspaceStore = create(
  persist<{ workspaceId: string | null }>(() => ({ workspaceId: null }), {
    name: "cropmark.workspace",
    storage: createJSONStorage(() => secureStorage),
  }),
);

/** Remembers the workspace of the current route, or of the route's project. */
export function useTrackCurrentWorkspace(): void {
  const { workspaceId, projectId = "" } = useGlobalSearchParams<{
    workspaceId?: string;
    projectId?: string;
  }>();
  const { data: project } = useApiQuery(
    "getProject",
    { params: { id: projectId } },
    { enabled: false },
  );
  const routeWorkspaceId = project && "workspaceId" in project ? project.workspaceId : workspaceId;
  useEffect(() => {
    if (routeWorkspaceId) useLastWorkspaceStore.setState({ workspaceId: routeWorkspaceId });
  }, [routeWorkspaceId]);
}

/** The workspace last opened on this device. The user may no longer be a member of it. */
export function useLastWorkspaceId(): string | null {
  return useLastWorkspaceStore((state) => state.workspaceId);
}

/** The workspace last opened, or else the user's first. Undefined while the list is loading. */
export function useCurrentWorkspace(): Workspace | undefined {
  const workspaceId = useLastWorkspaceId();
  const { data: workspaces } = useWholeList("listWorkspaces", {});
  return workspaces?.find(({ id }) => id === workspaceId) ?? workspaces?.[0];
}
