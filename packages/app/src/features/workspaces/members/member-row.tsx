import type { Membership, Workspace } from "@cropmark/contract/workspaces/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/avatar";
import { Row } from "@/components/ui/layout/row";
import { confirm } from "@/components/ui/overlays/confirm";
import { Menu, type MenuItem } from "@/components/ui/overlays/menu";
import { useIdentity } from "@/data/data-context";
import { showErrorToast } from "@/data/error-messages";
import { useApiMutation } from "@/data/use-api-mutation";
import { WORKSPACE_KEYS } from "../cache-rules";
import { canManageWorkspace } from "../permissions";

interface MemberRowProps {
  member: Membership;
  workspace: Workspace;
}

export function MemberRow({ member, workspace }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { displayName: name, role } = member;
  const isSelf = useIdentity().id === member.userId;
  const isEditable = canManageWorkspace(workspace) && role !== "owner" && !isSelf;
  return (
    <Row
      title={isSelf ? t("workspaces.members.you", { name }) : name}
      description={`${t(`workspaces.roles.${role}`)} · ${member.email}`}
      leading={<Avatar name={name} imageUrl={member.avatarUrl} size={32} />}
      actions={isEditable && <MemberMenu member={member} workspace={workspace} />}
    />
  );
}

function MemberMenu({
  member: { userId, displayName: name, role },
  workspace,
}: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const options = { invalidates: WORKSPACE_KEYS, onError: showErrorToast };
  const changeRole = useApiMutation("changeMemberRole", options);
  const transferOwnership = useApiMutation("transferOwnership", options);
  const removeMember = useApiMutation("removeMember", options);
  const params = { id: workspace.id, userId };
  const otherRole = role === "admin" ? "member" : "admin";

  function createConfirmedItem(action: "transfer" | "remove", run: () => void): MenuItem {
    const label = t(`workspaces.members.${action}.action`);
    return {
      label,
      destructive: action === "remove",
      startsGroup: action === "remove",
      async onSelect() {
        const title = t(`workspaces.members.${action}.question`, { name });
        const message = t(`workspaces.members.${action}.warning`);
        if (await confirm({ title, message, confirmLabel: label, destructive: true })) run();
      },
    };
  }

  const roleItem: MenuItem = {
    label: t(`workspaces.members.makeRole.${otherRole}`),
    description: t(`workspaces.roleDescriptions.${otherRole}`),
    onSelect: () => changeRole.mutate({ params, body: { role: otherRole } }),
  };
  const transferItem = createConfirmedItem("transfer", () =>
    transferOwnership.mutate({ params, body: { userId } }),
  );
  const removeItem = createConfirmedItem("remove", () => removeMember.mutate({ params }));
  const items =
    workspace.role === "owner" ? [roleItem, transferItem, removeItem] : [roleItem, removeItem];
  return <Menu label={t("workspaces.actionsFor", { name })} items={items} />;
}
