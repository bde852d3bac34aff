import { getBoardPath } from "@cropmark/contract/app-paths";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "@/components/ui/layout/screen";
import { useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { useLastWorkspaceId } from "@/shell/use-current-workspace";

/** Opens the board that was last open on this device, or else the workspace picker. */
export function HomeRedirect(): ReactNode {
  const lastWorkspaceId = useLastWorkspaceId();
  const workspacesQuery = useWholeList("listWorkspaces", {});
  const lastWorkspace = workspacesQuery.data?.find(({ id }) => id === lastWorkspaceId);
  return (
    <Screen>
      <QueryState query={workspacesQuery}>
        {() => <Redirect href={lastWorkspace ? getBoardPath(lastWorkspace.id) : "/workspaces"} />}
      </QueryState>
    </Screen>
  );
}
