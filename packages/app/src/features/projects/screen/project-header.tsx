import { getBoardPath, getReportPath } from "@cropmark/contract/app-paths";
import type { Project } from "@cropmark/contract/projects/schemas";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import FileText from "lucide-react-native/icons/file-text";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/layout/header";
import { Menu, type MenuItem } from "@/components/ui/overlays/menu";
import { Banner } from "@/components/ui/status/banner";
import { useWholeList } from "@/data/queries";
import { useLayoutSize } from "@/styles/use-layout-size";
import { useArchiveActions } from "../use-archive-actions";
import { useMoveProject } from "../use-move-project";

interface ProjectHeaderProps {
  project: Project;
  onShare: () => void;
  onInvite: () => void;
  onEdit: () => void;
}

export function ProjectHeader({
  project,
  onShare,
  onInvite,
  onEdit,
}: ProjectHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isPhone = useLayoutSize() === "phone";
  const { archiveProject, restoreProject } = useArchiveActions();
  const { data: stages = [] } = useWholeList("listStages", { params: { id: project.workspaceId } });
  const moveProject = useMoveProject(stages);
  const disabled = project.status === "archived";

  const frequentActions: MenuItem[] = [
    {
      label: t("projects.actions.report"),
      icon: FileText,
      onSelect: () => router.push(getReportPath(project.id)),
    },
    { label: t("projects.actions.invite"), icon: UserPlus, disabled, onSelect: onInvite },
  ];
  const moveActions: MenuItem[] = stages
    .filter((stage) => stage.id !== project.stageId)
    .map(({ id: stageId, name }, index) => ({
      key: stageId,
      label: t("board.card.moveTo", { stage: name }),
      icon: ArrowRight,
      disabled,
      startsGroup: index === 0,
      onSelect: () => moveProject(project, { stageId, afterProjectId: null }),
    }));
  const otherActions: MenuItem[] = [
    {
      label: t("projects.actions.edit"),
      icon: Pencil,
      disabled,
      startsGroup: true,
      onSelect: onEdit,
    },
    {
      label: t("projects.archive.action"),
      icon: Archive,
      disabled,
      onSelect: () => archiveProject(project),
    },
  ];
  const actions = (
    <>
      {!isPhone &&
        frequentActions.map(({ onSelect, ...action }) => (
          <Button key={action.label} {...action} onPress={onSelect} />
        ))}
      <Button
        variant="primary"
        icon={isPhone ? undefined : Link}
        label={t("common.share")}
        disabled={disabled}
        onPress={onShare}
      />
      <Menu
        label={t("projects.actions.menu")}
        items={isPhone ? [...frequentActions, ...moveActions, ...otherActions] : otherActions}
      />
    </>
  );

  return (
    <>
      <Header
        title={project.name}
        subtitle={project.orderNumber ?? undefined}
        backHref={getBoardPath(project.workspaceId)}
        actions={actions}
      />
      {project.status === "archived" && (
        <Banner
          fullBleed
          icon={Archive}
          message={t("projects.archive.banner")}
          action={
            <Button label={t("projects.archive.restore")} onPress={() => restoreProject(project)} />
          }
        />
      )}
    </>
  );
}
