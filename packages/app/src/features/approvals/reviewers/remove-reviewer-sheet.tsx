import { removalInputSchema, type Reviewer } from "@cropmark/contract/approvals/schemas";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormSheet, type SheetState } from "@/components/ui/forms/form-sheet";
import { FormTextField } from "@/components/ui/forms/form-text-field";
import { Text } from "@/components/ui/text";
import { useApiMutation } from "@/data/use-api-mutation";
import { useFormSubmit } from "@/data/use-form-submit";
import { getReviewKeys } from "../review-keys";
import { sendRemoval } from "../send-removal";

export function RemoveReviewerSheet({
  reviewer: { id, name, projectId },
  ...sheet
}: SheetState & { reviewer: Reviewer }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(removalInputSchema),
    defaultValues: { reason: "" },
  });
  const removeReviewer = useApiMutation("removeReviewer", {
    invalidates: getReviewKeys(projectId),
  });

  const submission = useFormSubmit(form, async (body) => {
    const isRemoved = await sendRemoval(
      (query) => removeReviewer.mutateAsync({ params: { id }, query, body }),
      {
        title: t("approvals.reviewers.remove.wouldApproveTitle"),
        message: t("approvals.reviewers.remove.wouldApprove", { name }),
        confirmLabel: t("approvals.reviewers.remove.removeAndApprove"),
      },
    );
    if (isRemoved) sheet.onClose();
  });

  return (
    <FormSheet
      {...sheet}
      title={t("approvals.reviewers.remove.title", { name })}
      submitLabel={t("approvals.reviewers.remove.label")}
      submission={submission}
      destructive
    >
      <Text color="muted">{t("approvals.reviewers.remove.message")}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t("approvals.reviewers.remove.reason")}
        hint={t("approvals.reviewers.remove.reasonHint")}
        autoFocus
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
