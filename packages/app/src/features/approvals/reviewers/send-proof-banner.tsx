import type { Reviewer } from "@cropmark/contract/approvals/schemas";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Banner } from "@/components/ui/status/banner";
import { showErrorToast } from "@/data/error-messages";
import { getRouteKey } from "@/data/query-keys";
import { useApiMutation } from "@/data/use-api-mutation";

/** Offers to mail the reviewers whom a store order has lined up. */
export function SendProofBanner({ reviewers }: { reviewers: Reviewer[] }): ReactNode {
  const { t } = useTranslation();
  const sendProof = useApiMutation("sendHeldInvitations", {
    invalidates: [getRouteKey("listReviewers")],
    onError: showErrorToast,
  });
  const heldReviewers = reviewers.filter((reviewer) => reviewer.isHeld);
  if (!heldReviewers[0]) return null;
  const { name, projectId } = heldReviewers[0];

  return (
    <Banner
      tone="info"
      message={t("approvals.reviewers.held", { count: heldReviewers.length, name })}
      action={
        <Button
          label={t("approvals.reviewers.sendProof")}
          icon={Send}
          loading={sendProof.isPending}
          onPress={() => sendProof.mutate({ params: { id: projectId } })}
        />
      }
    />
  );
}
