import { getReportPath, getViewerPath } from "@cropmark/contract/app-paths";
import type { Project } from "@cropmark/contract/projects/schemas";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Banner } from "@/components/ui/status/banner";
import { useUser } from "@/data/session-store";
import { useReviewers } from "@/features/approvals/reviewers/use-reviewers";
import { useKeptReports } from "@/features/reports/kept-reports";

/** Leads to an approved project's report, or to the first file that awaits the user's decision. */
export function NextStepBanner({ project: { id, status } }: { project: Project }): ReactNode {
  if (status === "archived") return null;
  return status === "approved" ? <ReportBanner projectId={id} /> : <ReviewBanner projectId={id} />;
}

function ReportBanner({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const report = useKeptReports(projectId).data?.find(({ trigger }) => trigger === "approval");
  return (
    <Banner
      fullBleed
      tone="success"
      message={t("projects.nextStep.complete")}
      action={
        <Button
          label={t("projects.nextStep.openReport")}
          onPress={() => router.push(getReportPath(projectId, report?.id))}
        />
      }
    />
  );
}

function ReviewBanner({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const userId = useUser()?.id;
  const ownReview = useReviewers(projectId).data?.find(
    (reviewer) => reviewer.userId === userId && reviewer.isAwaited && reviewer.isStepOpen,
  );
  const versionId = ownReview?.undecidedVersionIds[0];
  if (versionId === undefined) return null;
  return (
    <Banner
      fullBleed
      tone="info"
      message={t("projects.nextStep.awaited")}
      action={
        <Button
          label={t("projects.nextStep.openProof")}
          onPress={() => router.push(getViewerPath(projectId, { versionId }))}
        />
      }
    />
  );
}
