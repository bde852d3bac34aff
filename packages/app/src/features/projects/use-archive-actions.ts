import type { Project } from "@cropmark/contract/projects/schemas";
import { useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";
import { confirm } from "@/components/ui/overlays/confirm";
import { showToast } from "@/components/ui/overlays/toast";
import { showErrorToast } from "@/data/error-messages";
import { useApiMutation } from "@/data/use-api-mutation";
import { invalidateProject } from "./invalidate-project";

export interface ArchiveActions {
  /** Asks for confirmation first. */
  archiveProject: (project: Pick<Project, "id" | "name">) => Promise<void>;
  restoreProject: (project: Pick<Project, "id">) => void;
}

export function useArchiveActions(): ArchiveActions {
  const queryClient = useQueryClient();
  const callbacks = {
    onSuccess({ id, status }: Project): void {
      showToast(t(status === "archived" ? "projects.archive.done" : "projects.archive.restored"));
      void invalidateProject(queryClient, id);
    },
    onError: showErrorToast,
  };
  const { mutate: archive } = useApiMutation("archiveProject", callbacks);
  const { mutate: restore } = useApiMutation("restoreProject", callbacks);

  return {
    async archiveProject({ id, name }) {
      const isConfirmed = await confirm({
        title: t("projects.archive.title", { name }),
        message: t("projects.archive.message"),
        confirmLabel: t("projects.archive.confirm"),
      });
      if (isConfirmed) archive({ params: { id } });
    },
    restoreProject: ({ id }) => restore({ params: { id } }),
  };
}
