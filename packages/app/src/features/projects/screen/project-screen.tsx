import { getReportPath, type ProjectTab } from "@cropmark/contract/app-paths";
import { type Project, projectSchema } from "@cropmark/contract/projects/schemas";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { Header } from "@/components/ui/layout/header";
import { Screen } from "@/components/ui/layout/screen";
import { hasErrorCode } from "@/data/error-messages";
import { useApiQuery } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { useSubscription } from "@/data/use-subscription";
import { ActivityTab } from "@/features/activity/activity-tab";
import { ReviewersPanel } from "@/features/approvals/reviewers-panel";
import { DiscussionTab } from "@/features/discussion/discussion-tab";
import { FilesTab } from "@/features/files/files-tab";
import { KeptReports } from "@/features/reports/kept-reports";
import { ShareSheet } from "@/features/sharing/share-sheet";
import { EditProjectSheet } from "../forms/edit-project-sheet";
import { NextStepBanner } from "./next-step-banner";
import { ProjectDetails } from "./project-details";
import { ProjectHeader } from "./project-header";
import { ProjectTabs } from "./project-tabs";
import { StatusSummary } from "./status-summary";

interface ProjectScreenProps {
  projectId: string;
  tab: ProjectTab;
  /** The Discussion message to open. */
  commentId: string | undefined;
}

export function ProjectScreen({ projectId, ...target }: ProjectScreenProps): ReactNode {
  const { t } = useTranslation();
  // Only a guest receives a summary instead of the project, and guests cannot open this screen.
  const query = useApiQuery(
    "getProject",
    { params: { id: projectId } },
    { select: projectSchema.parse },
  );
  useSubscription("project", projectId);
  const isProjectMissing = query.data === undefined || hasErrorCode(query.error, "not_found");
  return (
    <Screen>
      {isProjectMissing && <Header title={t("projects.title")} backHref="/" />}
      <QueryState query={query}>
        {(project) => <ProjectView project={project} {...target} />}
      </QueryState>
    </Screen>
  );
}

function ProjectView({
  project,
  tab,
  commentId,
}: Omit<ProjectScreenProps, "projectId"> & { project: Project }): ReactNode {
  const shareSheet = useSheet();
  const inviteSheet = useSheet();
  const editSheet = useSheet();
  return (
    <>
      <ProjectHeader
        project={project}
        onShare={shareSheet.show}
        onInvite={inviteSheet.show}
        onEdit={editSheet.show}
      />
      <ProjectTabs project={project} tab={tab} />
      {tab === "files" && (
        <FilesTab
          project={project}
          summary={<StatusSummary project={project} />}
          banner={<NextStepBanner project={project} />}
        >
          <ReviewersPanel project={project} onInvite={inviteSheet.show} />
          <KeptReports
            projectId={project.id}
            reportId={undefined}
            onSelectReport={(reportId) => router.push(getReportPath(project.id, reportId))}
          />
          <ProjectDetails project={project} onEdit={editSheet.show} />
        </FilesTab>
      )}
      {tab === "discussion" && (
        <DiscussionTab
          project={project}
          commentId={commentId}
          onCommentChange={(comment) => router.setParams({ comment })}
        />
      )}
      {tab === "activity" && (
        <ActivityTab projectId={project.id} onOpenShareLinks={shareSheet.show} />
      )}
      <ShareSheet key={shareSheet.key} {...shareSheet.state} project={project} initialTab="link" />
      <ShareSheet key={inviteSheet.key} {...inviteSheet.state} project={project} />
      <EditProjectSheet key={editSheet.key} {...editSheet.state} project={project} />
    </>
  );
}
