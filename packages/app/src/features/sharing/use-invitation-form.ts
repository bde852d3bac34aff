import { splitRecipientList } from "@cropmark/contract/sharing/recipients";
import {
  invitationInputSchema,
  MAX_INVITATIONS_PER_SEND,
} from "@cropmark/contract/sharing/schemas";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { showToast } from "@/components/ui/overlays/toast";
import { useApiMutation } from "@/data/use-api-mutation";
import { type FormSubmission, useFormSubmit } from "@/data/use-form-submit";
import { getReviewKeys } from "@/features/approvals/review-keys";

/** One text field holds all addresses, so it reports every bad entry in one message. */
const pastedAddressesSchema = z.string().transform((text, context) => {
  const entries = splitRecipientList(text);
  const { error } = invitationInputSchema.shape.emails.safeParse(entries);
  // The issue about too many entries comes last.
  const issues = error?.issues.slice(-MAX_INVITATIONS_PER_SEND);
  if (issues) context.addIssue(issues.map((issue) => issue.message).join("\n"));
  return entries;
});

const formSchema = invitationInputSchema.extend({ emails: pastedAddressesSchema });

export type InvitationForm = UseFormReturn<
  z.input<typeof formSchema>,
  unknown,
  z.output<typeof formSchema>
>;

export function useInvitationForm(
  projectId: string,
  onSent: () => void,
): { form: InvitationForm; submission: FormSubmission } {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { emails: "", message: "", step: undefined, allowDownload: undefined },
  });
  const invite = useApiMutation("inviteReviewers", { invalidates: getReviewKeys(projectId) });
  const submission = useFormSubmit(form, async (body) => {
    const { items } = await invite.mutateAsync({ params: { id: projectId }, body });
    const message = t("sharing.invite.done", { count: items.length, name: items[0]?.name ?? "" });
    showToast(message, { tone: "success" });
    form.reset();
    onSent();
  });
  return { form, submission };
}
