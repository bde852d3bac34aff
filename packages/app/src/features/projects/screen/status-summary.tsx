import type { Project } from "@cropmark/contract/projects/schemas";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import SquareKanban from "lucide-react-native/icons/square-kanban";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Menu } from "@/components/ui/overlays/menu";
import { useWholeList } from "@/data/queries";
import { DueDate } from "../indicators/due-date";
import { ProjectStatusChip } from "../indicators/project-status-chip";
import { useMoveProject, usePendingMoves } from "../use-move-project";

export function StatusSummary({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const { data: stages = [] } = useWholeList("listStages", { params: { id: project.workspaceId } });
  const moveProject = useMoveProject(stages);
  const isMoving = usePendingMoves((moves) => moves.some((move) => move.projectId === project.id));
  const stage = stages.find(({ id }) => id === project.stageId);
  const stageItems = stages.map(({ id: stageId, name }) => ({
    key: stageId,
    label: name,
    checked: stageId === project.stageId,
    onSelect: () => {
      if (stageId !== project.stageId) void moveProject(project, { stageId, afterProjectId: null });
    },
  }));

  return (
    <View style={styles.summary}>
      <View style={styles.status}>
        <ProjectStatusChip status={project.status} isInFinalStage={stage?.isFinal ?? false} />
        <DueDate project={project} />
      </View>
      {stage && (
        <View style={styles.stage}>
          <Menu
            label={t("projects.move.title")}
            items={stageItems}
            renderTrigger={(props) => (
              <Button
                {...props}
                variant="ghost"
                icon={SquareKanban}
                trailingIcon={ChevronDown}
                label={stage.name}
                aria-label={t("projects.move.trigger", { stage: stage.name })}
                loading={isMoving}
                disabled={project.status === "archived"}
              />
            )}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: { xs: "space-between", md: "flex-end" },
    gap: theme.spacing[3],
    paddingLeft: theme.spacing[4],
    paddingRight: theme.spacing[2],
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  status: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: theme.spacing[2],
    rowGap: theme.spacing[1],
    paddingVertical: theme.spacing[2],
  },
  stage: { maxWidth: "55%" },
}));
