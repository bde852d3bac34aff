import type { Stage } from "@cropmark/contract/workspaces/schemas";
import type { MenuItem } from "@/components/ui/overlays/menu";
import type { MovableProject, MoveProject } from "./use-move-project";

interface StageMenuOptions {
  project: MovableProject;
  stages: Stage[];
  moveProject: MoveProject;
}

export function createStageMenuItems({
  project,
  stages,
  moveProject,
}: StageMenuOptions): MenuItem[] {
  return stages.map(({ id: stageId, name }) => ({
    key: stageId,
    label: name,
    checked: stageId === project.stageId,
    onSelect: () => {
      if (stageId !== project.stageId) void moveProject(project, { stageId, afterProjectId: null });
    },
  }));
}
