import { isReopeningMove } from "@cropmark/contract/projects/rules";
import type { Project } from "@cropmark/contract/projects/schemas";
import type { Stage } from "@cropmark/contract/workspaces/schemas";
import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";
import { create } from "zustand";
import { confirm } from "@/components/ui/overlays/confirm";
import { showToast } from "@/components/ui/overlays/toast";
import { getErrorMessage } from "@/data/error-messages";
import { useApiMutation } from "@/data/use-api-mutation";
import { invalidateProject } from "./invalidate-project";

export interface CardPosition {
  stageId: string;
  /** The card above, or null for the top of the column. */
  afterProjectId: string | null;
}

export interface CardMove extends CardPosition {
  projectId: string;
}

type MovableProject = Pick<Project, "id" | "name" | "status" | "stageId">;

export type MoveProject = (project: MovableProject, position: CardPosition) => Promise<void>;

/**
 * The moves that the server has not confirmed, oldest first. The board applies them over its cached
 * data, so a refetch cannot undo one, and removing a failed one rolls it back.
 */
export const usePendingMoves = create<CardMove[]>(() => []);

function confirmReopening(project: MovableProject, sourceStage: Stage): Promise<boolean> {
  return confirm({
    title: t("projects.move.reopen.title", { name: project.name }),
    message: t("projects.move.reopen.message", { stage: sourceStage.name }),
    confirmLabel: t("projects.move.reopen.confirm"),
  });
}

/** React Query hands refetched data to components one task after the refetch resolves. */
function waitForQueryObservers(): Promise<void> {
  return new Promise((resolve) => notifyManager.schedule(resolve));
}

export function useMoveProject(stages: Stage[]): MoveProject {
  const queryClient = useQueryClient();
  const { mutateAsync: updateProject } = useApiMutation("updateProject", {
    // A move can refer to the result of the previous one, so they are sent in order.
    scope: { id: "moveProject" },
    onSuccess: ({ id }) => invalidateProject(queryClient, id),
    onError: (_error, { params }) => void invalidateProject(queryClient, params.id),
  });

  return async function moveProject(project, position): Promise<void> {
    const sourceStage = stages.find((stage) => stage.id === project.stageId);
    const targetStage = stages.find((stage) => stage.id === position.stageId);
    if (!sourceStage || !targetStage) return;
    const allowReopen = isReopeningMove({ status: project.status, sourceStage, targetStage });
    if (allowReopen && !(await confirmReopening(project, sourceStage))) return;

    const move = { ...position, projectId: project.id };
    usePendingMoves.setState((moves) => [...moves, move], true);
    try {
      await updateProject({ params: { id: project.id }, body: { ...position, allowReopen } });
      if (targetStage !== sourceStage)
        showToast(t("projects.move.done", { stage: targetStage.name }));
    } catch (error) {
      showToast(t("projects.move.failed", { reason: getErrorMessage(error) }), { tone: "danger" });
    }
    await waitForQueryObservers();
    usePendingMoves.setState((moves) => moves.filter((other) => other !== move), true);
  };
}
