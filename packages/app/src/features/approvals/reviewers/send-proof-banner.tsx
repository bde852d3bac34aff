import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/overlays/toast";
import { Banner } from "@/components/ui/status/banner";
import { showErrorToast } from "@/data/error-messages";
import { getRouteKey } from "@/data/query-keys";
import { useApiMutation } from "@/data/use-api-mutation";
import { useReviewers } from "./use-reviewers";

interface SendProofBannerProps {
  projectId: string;
  hasFiles: boolean;
}

/** Offers to mail the reviewers whose invitations a store order has put on hold. */
export function SendProofBanner({ projectId, hasFiles }: SendProofBannerProps): ReactNode {
  const { t } = useTranslation();
  const { data: reviewers = [] } = useReviewers(projectId);
  const sendProof = useApiMutation("sendHeldInvitations", {
    invalidates: [getRouteKey("listReviewers", projectId), getRouteKey("getBoard")],
    onSuccess: () => showToast(t("approvals.reviewers.sendingProof"), { tone: "success" }),
    onError: showErrorToast,
  });
  const heldReviewers = reviewers.filter((reviewer) => reviewer.isHeld);
  if (!heldReviewers[0]) return null;

  const recipients = { count: heldReviewers.length, name: heldReviewers[0].name };
  if (!hasFiles) {
    return <Banner fullBleed message={t("approvals.reviewers.heldWithoutFiles", recipients)} />;
  }
  return (
    <Banner
      fullBleed
      tone="info"
      message={t("approvals.reviewers.held", recipients)}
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
