import { memberInvitationInputSchema } from "@cropmark/contract/workspaces/schemas";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormSheet, type SheetState } from "@/components/ui/forms/form-sheet";
import { RadioGroup } from "@/components/ui/forms/radio-group";
import { useApiMutation } from "@/data/use-api-mutation";
import { useFormSubmit } from "@/data/use-form-submit";
import { EmailField } from "@/features/accounts/fields";
import { WORKSPACE_KEYS } from "../cache-rules";

const ROLES = ["member", "admin"] as const;

export function InviteMemberSheet({
  workspaceId,
  ...sheet
}: SheetState & { workspaceId: string }): ReactNode {
  const { t } = useTranslation();
  const invite = useApiMutation("inviteMember", {
    invalidates: WORKSPACE_KEYS,
    onSuccess: sheet.onClose,
  });
  const form = useForm({
    resolver: zodResolver(memberInvitationInputSchema),
    defaultValues: { email: "", role: "member" },
  });
  const { field: roleField } = useController({ control: form.control, name: "role" });
  const submission = useFormSubmit(form, (body) =>
    invite.mutateAsync({ params: { id: workspaceId }, body }),
  );

  return (
    <FormSheet
      {...sheet}
      title={t("workspaces.members.inviteTitle")}
      submitLabel={t("workspaces.members.sendInvitation")}
      submission={submission}
    >
      <EmailField
        control={form.control}
        name="email"
        hint={t("workspaces.members.inviteHint")}
        autoComplete="off"
        autoFocus
        onSubmitEditing={submission.submit}
      />
      <RadioGroup
        label={t("workspaces.members.role")}
        options={ROLES.map((value) => ({
          value,
          label: t(`workspaces.roles.${value}`),
          description: t(`workspaces.roleDescriptions.${value}`),
        }))}
        value={roleField.value}
        onChange={roleField.onChange}
      />
    </FormSheet>
  );
}
