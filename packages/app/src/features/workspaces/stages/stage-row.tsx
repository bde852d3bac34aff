import { type Stage, stageInputSchema } from "@cropmark/contract/workspaces/schemas";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Flag from "lucide-react-native/icons/flag";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { StyleSheet } from "react-native-unistyles";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { NameSheet } from "@/components/ui/forms/name-sheet";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout/row";
import { Menu, type MenuItem } from "@/components/ui/overlays/menu";
import { Chip } from "@/components/ui/status/chip";
import { showErrorToast } from "@/data/error-messages";
import { getRouteKey } from "@/data/query-keys";
import { useApiMutation } from "@/data/use-api-mutation";
import { DeleteStageSheet } from "./delete-stage-sheet";

interface StageRowProps {
  stage: Stage;
  stages: Stage[];
  onMove: (toIndex: number) => void;
}

export function StageRow({ stage, stages, onMove }: StageRowProps): ReactNode {
  const { t } = useTranslation();
  const renameSheet = useSheet();
  const deleteSheet = useSheet();
  const update = useApiMutation("updateStage", { invalidates: [getRouteKey("listStages")] });
  const params = { id: stage.id };
  const index = stages.indexOf(stage);

  const items: MenuItem[] = [
    { label: t("common.rename"), icon: Pencil, onSelect: renameSheet.show },
    {
      label: t("workspaces.stages.markFinal"),
      icon: Flag,
      disabled: stage.isFinal,
      onSelect: () =>
        update.mutate({ params, body: { isFinal: true } }, { onError: showErrorToast }),
    },
    {
      label: t("workspaces.stages.moveUp"),
      icon: ArrowUp,
      disabled: index === 0,
      onSelect: () => onMove(index - 1),
    },
    {
      label: t("workspaces.stages.moveDown"),
      icon: ArrowDown,
      disabled: index === stages.length - 1,
      onSelect: () => onMove(index + 1),
    },
    {
      label: t("common.delete"),
      description: stage.isFinal ? t("workspaces.stages.cannotDeleteFinal") : undefined,
      icon: Trash,
      destructive: true,
      startsGroup: true,
      disabled: stage.isFinal,
      onSelect: deleteSheet.show,
    },
  ];

  return (
    <View style={styles.row}>
      <Row
        title={stage.name}
        leading={<DragHandle />}
        trailing={stage.isFinal && <Chip label={t("workspaces.stages.final")} icon={Flag} />}
        actions={<Menu label={t("workspaces.actionsFor", { name: stage.name })} items={items} />}
      />
      <NameSheet
        key={renameSheet.key}
        {...renameSheet.state}
        title={t("workspaces.stages.rename")}
        label={t("workspaces.stages.name")}
        schema={stageInputSchema.shape.name}
        initialName={stage.name}
        onSubmit={(name) => update.mutateAsync({ params, body: { name } })}
      />
      <DeleteStageSheet
        key={deleteSheet.key}
        {...deleteSheet.state}
        stage={stage}
        stages={stages}
      />
    </View>
  );
}

/** Hidden from screen readers and keyboards, which move a stage through its menu. */
function DragHandle(): ReactNode {
  const startDrag = useReorderableDrag();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      style={styles.handle}
    >
      <Icon icon={GripVertical} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Opaque, because a dragged row passes over the others.
  row: { backgroundColor: theme.colors.surface },
  handle: {
    alignItems: "center",
    justifyContent: "center",
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    margin: -theme.spacing[3],
    _web: { cursor: "grab", touchAction: "none" },
  },
}));
