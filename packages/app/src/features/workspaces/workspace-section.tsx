import { type Workspace, workspaceInputSchema } from "@cropmark/contract/workspaces/schemas";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { NameSheet } from "@/components/ui/forms/name-sheet";
import { Switch } from "@/components/ui/forms/switch";
import { Card } from "@/components/ui/layout/card";
import { Row, RowFrame } from "@/components/ui/layout/row";
import { ScreenContent } from "@/components/ui/layout/screen";
import { Section } from "@/components/ui/layout/section";
import { confirm } from "@/components/ui/overlays/confirm";
import { Banner } from "@/components/ui/status/banner";
import { showErrorToast } from "@/data/error-messages";
import { getQueryKey } from "@/data/queries";
import { getRouteKey } from "@/data/query-keys";
import { useApiMutation } from "@/data/use-api-mutation";
import { canManageWorkspace } from "./permissions";

const SWITCH_NAMES = ["requireDecisionCode", "remindersEnabled"] as const;

export function WorkspaceSection({ workspace }: { workspace: Workspace }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const renameSheet = useSheet();
  const params = { id: workspace.id };
  const canManage = canManageWorkspace(workspace);
  const update = useApiMutation("updateWorkspace", {
    scope: { id: "updateWorkspace" },
    invalidates: [getRouteKey("listWorkspaces")],
    onSuccess: (updated) =>
      queryClient.setQueryData(getQueryKey("getWorkspace", { params }), updated),
  });
  const pendingChanges = update.isPending ? update.variables.body : undefined;

  return (
    <ScreenContent>
      {!canManage && <Banner message={t("workspaces.adminsOnly")} />}
      <Card>
        <Row
          title={t("workspaces.name")}
          description={workspace.name}
          onPress={canManage ? renameSheet.show : undefined}
        />
      </Card>
      <Section title={t("workspaces.approvals")}>
        <Card>
          {SWITCH_NAMES.map((name) => (
            <RowFrame key={name}>
              <Switch
                label={t(`workspaces.${name}.label`)}
                description={t(`workspaces.${name}.description`)}
                value={pendingChanges?.[name] ?? workspace[name]}
                disabled={!canManage}
                onChange={(value) =>
                  update.mutate({ params, body: { [name]: value } }, { onError: showErrorToast })
                }
              />
            </RowFrame>
          ))}
        </Card>
      </Section>
      <Card>
        <LeaveRow workspace={workspace} />
      </Card>
      <NameSheet
        key={renameSheet.key}
        {...renameSheet.state}
        title={t("workspaces.rename")}
        label={t("workspaces.name")}
        schema={workspaceInputSchema.shape.name}
        initialName={workspace.name}
        onSubmit={(name) => update.mutateAsync({ params, body: { name } })}
      />
    </ScreenContent>
  );
}

function LeaveRow({ workspace: { id, name, role } }: { workspace: Workspace }): ReactNode {
  const { t } = useTranslation();
  const leave = useApiMutation("leaveWorkspace", {
    invalidates: [getRouteKey("listWorkspaces")],
    onSuccess: () => router.replace("/workspaces"),
    onError: showErrorToast,
  });

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("workspaces.leave.question", { name }),
      message: t("workspaces.leave.warning"),
      confirmLabel: t("workspaces.leave.action"),
      destructive: true,
    });
    if (isConfirmed) leave.mutate({ params: { id } });
  }

  if (role === "owner")
    return (
      <Row title={t("workspaces.leave.ownerTitle")} description={t("workspaces.leave.ownerHint")} />
    );
  return (
    <Row
      title={t("workspaces.leave.action")}
      destructive
      disabled={leave.isPending}
      onPress={confirmLeave}
    />
  );
}
