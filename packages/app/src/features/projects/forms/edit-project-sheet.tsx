import type { Project } from "@cropmark/contract/projects/schemas";
import { useQueryClient } from "@tanstack/react-query";
import { pickBy } from "es-toolkit/object";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormSheet, type SheetState } from "@/components/ui/forms/form-sheet";
import { useApiMutation } from "@/data/use-api-mutation";
import { useFormSubmit } from "@/data/use-form-submit";
import { invalidateProject } from "../invalidate-project";
import { ProjectFields, useProjectForm } from "./project-fields";

export function EditProjectSheet({
  project,
  ...sheet
}: SheetState & { project: Project }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const form = useProjectForm(project);
  const { dirtyFields } = useFormState({ control: form.control });
  const { mutateAsync: updateProject } = useApiMutation("updateProject", {
    onSuccess: () => invalidateProject(queryClient, project.id),
  });

  const submission = useFormSubmit(form, async (details) => {
    // Only edited fields are sent, so a colleague's concurrent change to another field is kept.
    const body = pickBy(details, (_value, field) => dirtyFields[field] === true);
    await updateProject({ params: { id: project.id }, body });
    sheet.onClose();
  });

  return (
    <FormSheet
      {...sheet}
      title={t("projects.actions.edit")}
      submitLabel={t("common.save")}
      submission={submission}
    >
      <ProjectFields control={form.control} onSubmit={submission.submit} />
    </FormSheet>
  );
}
