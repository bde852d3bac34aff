import type { Reviewer } from "@cropmark/contract/approvals/schemas";
import { compact } from "es-toolkit/array";
import BellRing from "lucide-react-native/icons/bell-ring";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";
import type { MenuItem } from "@/components/ui/overlays/menu";
import { showToast } from "@/components/ui/overlays/toast";
import { showErrorToast } from "@/data/error-messages";
import { useApiMutation } from "@/data/use-api-mutation";
import { getReviewKeys } from "../review-keys";
import { getNextStep, listSteps } from "./steps";

interface ReviewerActions {
  menuItems: MenuItem[];
  resendMail: () => void;
  isSending: boolean;
}

export function useReviewerActions(reviewer: Reviewer, reviewers: Reviewer[]): ReviewerActions {
  const { t } = useTranslation();
  const { id, projectId, email } = reviewer;
  const options = { invalidates: getReviewKeys(projectId), onError: showErrorToast };
  const mailOptions = {
    ...options,
    onSuccess: () => showToast(t("approvals.reviewers.sending", { email })),
  };
  const remind = useApiMutation("remindReviewer", mailOptions);
  const resend = useApiMutation("resendInvitation", mailOptions);
  const update = useApiMutation("updateReviewer", options);
  const input = { params: { id } };

  function createStepItem(step: number, label: string): MenuItem {
    return {
      label,
      icon: ListOrdered,
      onSelect: () => update.mutate({ ...input, body: { step } }),
    };
  }

  function createStepItems(): (MenuItem | false)[] {
    const steps = listSteps(reviewers);
    const lastStep = getNextStep(listSteps(reviewers.filter((other) => other.id !== id)));
    return [
      ...steps.map(
        (step, index) =>
          step !== reviewer.step &&
          createStepItem(step, t("approvals.reviewers.moveToStep", { number: index + 1 })),
      ),
      lastStep > reviewer.step && createStepItem(lastStep, t("approvals.reviewers.reviewLast")),
    ];
  }

  const isInvited = reviewer.invitedAt !== null;
  const canBeMailed = reviewer.isStepOpen && !reviewer.isHeld;
  const menuItems = compact<MenuItem | false>([
    canBeMailed &&
      reviewer.isAwaited && {
        label: t("approvals.reviewers.remind"),
        icon: BellRing,
        onSelect: () => remind.mutate(input),
      },
    canBeMailed &&
      isInvited && {
        label: t("approvals.reviewers.resend"),
        icon: Mail,
        onSelect: () => resend.mutate(input),
      },
    ...(isInvited ? createStepItems() : []),
  ]);
  return {
    menuItems,
    resendMail: () => (isInvited ? resend : remind).mutate(input),
    isSending: resend.isPending || remind.isPending,
  };
}
