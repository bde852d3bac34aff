import { getBoardPath } from "@cropmark/contract/app-paths";
import {
  type MemberInvitation,
  type Workspace,
  workspaceInputSchema,
} from "@cropmark/contract/workspaces/schemas";
import { router, useNavigation } from "expo-router";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import Plus from "lucide-react-native/icons/plus";
import SquareKanban from "lucide-react-native/icons/square-kanban";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { NameSheet } from "@/components/ui/forms/name-sheet";
import { Card } from "@/components/ui/layout/card";
import { Header } from "@/components/ui/layout/header";
import { Row } from "@/components/ui/layout/row";
import { Screen, ScreenContent } from "@/components/ui/layout/screen";
import { Section } from "@/components/ui/layout/section";
import { Logo } from "@/components/ui/logo";
import { Menu } from "@/components/ui/overlays/menu";
import { EmptyState } from "@/components/ui/status/empty-state";
import { showErrorToast } from "@/data/error-messages";
import { useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { useUser } from "@/data/session-store";
import { useApiMutation } from "@/data/use-api-mutation";
import { useDeleteAccount } from "@/features/accounts/use-delete-account";
import { useSignOut } from "@/features/accounts/use-sign-out";
import { WORKSPACE_KEYS } from "./cache-rules";

function openBoard({ id }: Workspace): void {
  router.dismissTo(getBoardPath(id));
}

export function WorkspacePickerScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const canGoBack = useNavigation().canGoBack();
  const workspacesQuery = useWholeList("listWorkspaces", {});
  const accountItems = [
    { label: t("accounts.signOut"), description: user?.email, onSelect: useSignOut() },
    {
      label: t("accounts.delete.action"),
      destructive: true,
      startsGroup: true,
      onSelect: useDeleteAccount(),
    },
  ];

  return (
    <Screen>
      <Header
        title={t("workspaces.picker.title")}
        onBack={canGoBack ? router.back : undefined}
        leading={!canGoBack && <Logo size={22} />}
        actions={<Menu label={t("shell.account")} icon={CircleUserRound} items={accountItems} />}
      />
      <QueryState query={workspacesQuery}>
        {(workspaces) => <WorkspaceChoices workspaces={workspaces} />}
      </QueryState>
    </Screen>
  );
}

function WorkspaceChoices({ workspaces }: { workspaces: Workspace[] }): ReactNode {
  const { t } = useTranslation();
  const { data: invitations = [] } = useWholeList("listOwnInvitations", {});
  const createWorkspace = useApiMutation("createWorkspace", { invalidates: WORKSPACE_KEYS });
  const createSheet = useSheet();
  const isEmpty = workspaces.length + invitations.length === 0;

  const createButton = (
    <Button
      label={t("workspaces.create")}
      icon={Plus}
      variant={isEmpty ? "primary" : "secondary"}
      size="large"
      onPress={createSheet.show}
    />
  );
  const choices = (
    <ScreenContent maxWidth={520}>
      {invitations.length > 0 && (
        <Section title={t("workspaces.picker.invitations")}>
          <Card>
            {invitations.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} />
            ))}
          </Card>
        </Section>
      )}
      {workspaces.length > 0 && (
        <Section title={t("workspaces.picker.choose")}>
          <Card>
            {workspaces.map((workspace) => (
              <Row
                key={workspace.id}
                title={workspace.name}
                description={t(`workspaces.roles.${workspace.role ?? "member"}`)}
                leading={<Avatar name={workspace.name} size={36} />}
                onPress={() => openBoard(workspace)}
              />
            ))}
          </Card>
        </Section>
      )}
      {createButton}
    </ScreenContent>
  );

  return (
    <>
      {isEmpty ? (
        <EmptyState
          icon={SquareKanban}
          title={t("workspaces.picker.emptyTitle")}
          message={t("workspaces.picker.emptyMessage")}
          action={createButton}
        />
      ) : (
        choices
      )}
      <NameSheet
        key={createSheet.key}
        {...createSheet.state}
        title={t("workspaces.new")}
        label={t("workspaces.name")}
        hint={t("workspaces.nameHint")}
        submitLabel={t("workspaces.create")}
        schema={workspaceInputSchema.shape.name}
        onSubmit={(name) => createWorkspace.mutateAsync({ body: { name } }).then(openBoard)}
      />
    </>
  );
}

function InvitationRow({ invitation }: { invitation: MemberInvitation }): ReactNode {
  const { t } = useTranslation();
  const { id, workspaceName, inviterName } = invitation;
  const accept = useApiMutation("acceptMemberInvitation", {
    invalidates: WORKSPACE_KEYS,
    onSuccess: openBoard,
    onError: showErrorToast,
  });
  return (
    <Row
      title={workspaceName}
      description={t("workspaces.picker.invitedBy", { inviterName })}
      leading={<Avatar name={workspaceName} size={36} />}
      actions={
        <Button
          label={t("workspaces.invitation.join")}
          aria-label={t("workspaces.invitation.title", { workspaceName })}
          variant="primary"
          loading={accept.isPending}
          onPress={() => accept.mutate({ params: { id } })}
        />
      }
    />
  );
}
