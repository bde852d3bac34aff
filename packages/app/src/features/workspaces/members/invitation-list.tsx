import type { MemberInvitation } from "@cropmark/contract/workspaces/schemas";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/layout/card";
import { Row } from "@/components/ui/layout/row";
import { Section } from "@/components/ui/layout/section";
import { Menu, type MenuItem } from "@/components/ui/overlays/menu";
import { showToast } from "@/components/ui/overlays/toast";
import { Chip } from "@/components/ui/status/chip";
import { showErrorToast } from "@/data/error-messages";
import { useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { useApiMutation } from "@/data/use-api-mutation";
import { formatDate } from "@/i18n/format";
import { WORKSPACE_KEYS } from "../cache-rules";

const MAIL_STATE_POLL_INTERVAL_MS = 2_000;

export function InvitationList({ workspaceId }: { workspaceId: string }): ReactNode {
  const { t } = useTranslation();
  const invitationsQuery = useWholeList(
    "listMemberInvitations",
    { params: { id: workspaceId } },
    {
      // No event announces that a mail was sent or refused.
      refetchInterval: ({ state }) =>
        state.data?.some(({ mailState }) => mailState === "queued") && MAIL_STATE_POLL_INTERVAL_MS,
    },
  );
  if (invitationsQuery.isPending || invitationsQuery.data?.length === 0) return null;

  return (
    <Section title={t("workspaces.members.invited")}>
      <Card>
        <QueryState query={invitationsQuery}>
          {(invitations) =>
            invitations.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} />
            ))
          }
        </QueryState>
      </Card>
    </Section>
  );
}

function InvitationRow({ invitation }: { invitation: MemberInvitation }): ReactNode {
  const { t } = useTranslation();
  const { email, role, mailState } = invitation;
  const params = { id: invitation.workspaceId, invitationId: invitation.id };
  const options = { invalidates: WORKSPACE_KEYS, onError: showErrorToast };
  const revoke = useApiMutation("revokeMemberInvitation", options);
  const resend = useApiMutation("inviteMember", {
    ...options,
    onSuccess: () => showToast(t("workspaces.members.renewed", { email })),
  });
  const items: MenuItem[] = [
    {
      label: t("workspaces.members.resend"),
      onSelect: () => resend.mutate({ params, body: { email, role } }),
    },
    {
      label: t("workspaces.members.revoke"),
      destructive: true,
      onSelect: () => revoke.mutate({ params }),
    },
  ];

  return (
    <Row
      icon={Mail}
      title={email}
      description={t("workspaces.members.invitationDetails", {
        role: t(`workspaces.roles.${role}`),
        date: formatDate(invitation.expiresAt),
      })}
      trailing={
        mailState !== "sent" && (
          <Chip
            label={t(`workspaces.members.mailState.${mailState}`)}
            tone={mailState === "failed" ? "danger" : "neutral"}
          />
        )
      }
      actions={<Menu label={t("workspaces.actionsFor", { name: email })} items={items} />}
    />
  );
}
