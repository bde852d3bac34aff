import type { Stage } from "@cropmark/contract/workspaces/schemas";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormSheet, type SheetState } from "@/components/ui/forms/form-sheet";
import { RadioGroup } from "@/components/ui/forms/radio-group";
import { Text } from "@/components/ui/text";
import { hasErrorCode } from "@/data/error-messages";
import { getRouteKey } from "@/data/query-keys";
import { useApiMutation } from "@/data/use-api-mutation";
import { useFormSubmit } from "@/data/use-form-submit";

/** Moving tens of thousands of projects can outlast the usual timeout. */
const DELETE_TIMEOUT_MS = 120_000;

interface DeleteStageSheetProps extends SheetState {
  stage: Stage;
  stages: Stage[];
}

/** Confirms the deletion, and asks for a target stage if the server finds projects in this one. */
export function DeleteStageSheet({ stage, stages, ...sheet }: DeleteStageSheetProps): ReactNode {
  const { t } = useTranslation();
  const [needsTarget, setNeedsTarget] = useState(false);
  const deleteStage = useApiMutation("deleteStage", {
    invalidates: [getRouteKey("listStages"), getRouteKey("listProjects")],
    timeoutMs: DELETE_TIMEOUT_MS,
  });
  const form = useForm<{ targetStageId?: string }>();
  const { field, fieldState } = useController({
    control: form.control,
    name: "targetStageId",
    rules: { required: needsTarget && t("workspaces.stages.targetRequired") },
  });
  const submission = useFormSubmit(form, (query) =>
    deleteStage
      .mutateAsync({ params: { id: stage.id }, query })
      .then(sheet.onClose, (error: unknown) => {
        if (!hasErrorCode(error, "target_stage_required")) throw error;
        setNeedsTarget(true);
      }),
  );

  return (
    <FormSheet
      {...sheet}
      title={t("workspaces.stages.deleteQuestion", { name: stage.name })}
      submitLabel={t(needsTarget ? "workspaces.stages.moveAndDelete" : "workspaces.stages.delete")}
      destructive
      submission={submission}
    >
      <Text color="muted" aria-live="polite">
        {t(needsTarget ? "workspaces.stages.holdsProjects" : "workspaces.stages.deleteWarning")}
      </Text>
      {needsTarget && (
        <RadioGroup
          label={t("workspaces.stages.target")}
          options={stages
            .filter(({ id }) => id !== stage.id)
            .map(({ id, name }) => ({ value: id, label: name }))}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    </FormSheet>
  );
}
