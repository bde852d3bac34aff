import { getBoardPath } from "@cropmark/contract/app-paths";

export function getNewProjectPath(workspaceId: string): string {
  return `${getBoardPath(workspaceId)}/new-project`;
}
