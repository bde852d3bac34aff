import {
  MAX_STAGE_COUNT,
  type Stage,
  stageInputSchema,
  type Workspace,
} from "@cropmark/contract/workspaces/schemas";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NestedReorderableList, ScrollViewContainer } from "react-native-reorderable-list";
import { Button } from "@/components/ui/button";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { NameSheet } from "@/components/ui/forms/name-sheet";
import { Card } from "@/components/ui/layout/card";
import { ScreenColumn } from "@/components/ui/layout/screen";
import { Section } from "@/components/ui/layout/section";
import { Text } from "@/components/ui/text";
import { useWholeList } from "@/data/queries";
import { getRouteKey } from "@/data/query-keys";
import { QueryState } from "@/data/query-state";
import { useApiMutation } from "@/data/use-api-mutation";
import { StageRow } from "./stage-row";
import { useMoveStage } from "./use-move-stage";

export function StagesSection({ workspace: { id } }: { workspace: Workspace }): ReactNode {
  const stagesQuery = useWholeList("listStages", { params: { id } });
  return (
    <QueryState query={stagesQuery}>
      {(stages) => <StageEditor workspaceId={id} stages={stages} />}
    </QueryState>
  );
}

function StageEditor({ workspaceId, stages }: { workspaceId: string; stages: Stage[] }): ReactNode {
  const { t } = useTranslation();
  const addSheet = useSheet();
  const createStage = useApiMutation("createStage", { invalidates: [getRouteKey("listStages")] });
  const moveStage = useMoveStage(workspaceId, stages);

  const list = (
    <NestedReorderableList
      data={stages}
      keyExtractor={({ id }) => id}
      initialNumToRender={MAX_STAGE_COUNT}
      scrollEnabled={false}
      onReorder={moveStage}
      renderItem={({ item, index }) => (
        <StageRow stage={item} stages={stages} onMove={(to) => moveStage({ from: index, to })} />
      )}
    />
  );
  return (
    <ScrollViewContainer>
      <ScreenColumn>
        <Section
          title={t("workspaces.stages.title")}
          description={t("workspaces.stages.description")}
          action={
            <Button
              label={t("workspaces.stages.add")}
              icon={Plus}
              variant="primary"
              onPress={addSheet.show}
            />
          }
        >
          <Card>{list}</Card>
          <Text variant="small" color="muted">
            {t("workspaces.stages.finalHint")}
          </Text>
        </Section>
      </ScreenColumn>
      <NameSheet
        key={addSheet.key}
        {...addSheet.state}
        title={t("workspaces.stages.new")}
        label={t("workspaces.stages.name")}
        submitLabel={t("workspaces.stages.add")}
        schema={stageInputSchema.shape.name}
        onSubmit={(name) =>
          createStage.mutateAsync({ params: { id: workspaceId }, body: { name } })
        }
      />
    </ScrollViewContainer>
  );
}
