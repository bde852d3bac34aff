import type { Stage } from "@cropmark/contract/workspaces/schemas";
import { useQueryClient } from "@tanstack/react-query";
import { type ReorderableListReorderEvent, reorderItems } from "react-native-reorderable-list";
import { showErrorToast } from "@/data/error-messages";
import { getListKey } from "@/data/queries";
import { useApiMutation } from "@/data/use-api-mutation";

/** Returns a function that reorders `stages` at once, and restores them if the write fails. */
export function useMoveStage(
  workspaceId: string,
  stages: Stage[],
): (move: ReorderableListReorderEvent) => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = getListKey("listStages", { params: { id: workspaceId } }, "whole");
  const updateStage = useApiMutation("updateStage", {
    scope: { id: "moveStage" },
    invalidates: [queryKey],
  });

  return async ({ from, to }) => {
    const stage = stages[from];
    if (!stage) return;
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, reorderItems(stages, from, to));
    await updateStage
      .mutateAsync({ params: { id: stage.id }, body: { position: to } })
      .catch((error: unknown) => {
        queryClient.setQueryData(queryKey, stages);
        showErrorToast(error);
      });
  };
}
