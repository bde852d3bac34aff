import type { Membership, Workspace } from "@cropmark/contract/workspaces/schemas";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useSheet } from "@/components/ui/forms/form-sheet";
import { Card } from "@/components/ui/layout/card";
import { ScreenContent } from "@/components/ui/layout/screen";
import { SearchableList } from "@/components/ui/layout/searchable-list";
import { Section } from "@/components/ui/layout/section";
import { useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { canManageWorkspace } from "../permissions";
import { InvitationList } from "./invitation-list";
import { InviteMemberSheet } from "./invite-member-sheet";
import { MemberRow } from "./member-row";

export function MembersSection({ workspace }: { workspace: Workspace }): ReactNode {
  const { t } = useTranslation();
  const membersQuery = useWholeList("listMembers", { params: { id: workspace.id } });
  const inviteSheet = useSheet();
  const canManage = canManageWorkspace(workspace);
  const inviteButton = (
    <Button
      label={t("workspaces.members.invite")}
      icon={UserRoundPlus}
      variant="primary"
      onPress={inviteSheet.show}
    />
  );

  function renderRows(members: Membership[]): ReactNode {
    return (
      <Card>
        {members.map((member) => (
          <MemberRow key={member.userId} member={member} workspace={workspace} />
        ))}
      </Card>
    );
  }

  return (
    <QueryState query={membersQuery}>
      {(members) => (
        <ScreenContent>
          <Section
            title={t("workspaces.members.count", { count: members.length })}
            description={t("workspaces.members.description")}
            action={canManage && inviteButton}
          >
            <SearchableList
              items={members}
              searchLabel={t("workspaces.members.search")}
              getKey={(member) => member.userId}
              getSearchText={({ displayName, email }) => `${displayName} ${email}`}
            >
              {renderRows}
            </SearchableList>
          </Section>
          {canManage && <InvitationList workspaceId={workspace.id} />}
          <InviteMemberSheet
            key={inviteSheet.key}
            {...inviteSheet.state}
            workspaceId={workspace.id}
          />
        </ScreenContent>
      )}
    </QueryState>
  );
}
