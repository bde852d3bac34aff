import {
  getBoardPath,
  getInvitationPath,
  getSignInCodePath,
  getSignInPath,
} from "@cropmark/contract/app-paths";
import type { MemberInvitation } from "@cropmark/contract/workspaces/schemas";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/layout/screen";
import { Banner } from "@/components/ui/status/banner";
import { hasErrorCode, showErrorToast } from "@/data/error-messages";
import { useApiQuery } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { useUser } from "@/data/session-store";
import { useApiMutation } from "@/data/use-api-mutation";
import { EntryLayout } from "@/features/accounts/entry-layout";
import { useSignOut } from "@/features/accounts/use-sign-out";
import { WORKSPACE_KEYS } from "./cache-rules";

interface InvitationProps {
  invitation: MemberInvitation;
}

export function InvitationScreen(): ReactNode {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token: string }>();
  const user = useUser();
  const query = useApiQuery("getMemberInvitation", { params: { id: token } });
  const invitation = query.data;

  if (hasErrorCode(query.error, "link_inactive") || hasErrorCode(query.error, "not_found")) {
    return (
      <EntryLayout
        title={t("workspaces.invitation.endedTitle")}
        description={t("workspaces.invitation.endedMessage")}
      >
        <Button
          label={t("workspaces.invitation.openApp")}
          size="large"
          onPress={() => router.replace("/workspaces")}
        />
      </EntryLayout>
    );
  }
  if (!invitation) {
    return (
      <Screen>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const { workspaceName, inviterName, email } = invitation;
  return (
    <EntryLayout
      title={t("workspaces.invitation.title", { workspaceName })}
      description={t("workspaces.invitation.description", { inviterName, email })}
    >
      {user ? (
        <JoinActions invitation={invitation} userEmail={user.email} />
      ) : (
        <SignInActions invitation={invitation} />
      )}
    </EntryLayout>
  );
}

function SignInActions({ invitation: { id, email } }: InvitationProps): ReactNode {
  const { t } = useTranslation();
  const next = getInvitationPath(id);
  const signUpRequest = { email, next, intent: "sign-up" } as const;
  const requestCode = useApiMutation("requestSignInCode", {
    onSuccess: () => router.push(getSignInCodePath(signUpRequest)),
    onError: showErrorToast,
  });
  return (
    <>
      <Button
        label={t("accounts.createAccount")}
        variant="primary"
        size="large"
        loading={requestCode.isPending}
        onPress={() => requestCode.mutate({ body: signUpRequest })}
      />
      <Button
        label={t("workspaces.invitation.signIn")}
        size="large"
        onPress={() => router.push(getSignInPath({ email, next }))}
      />
    </>
  );
}

function JoinActions({
  invitation: { id, email },
  userEmail,
}: InvitationProps & { userEmail: string }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const accept = useApiMutation("acceptMemberInvitation", {
    invalidates: WORKSPACE_KEYS,
    onSuccess: (workspace) => router.replace(getBoardPath(workspace.id)),
    onError: showErrorToast,
  });

  if (userEmail !== email) {
    return (
      <>
        <Banner tone="warning" message={t("workspaces.invitation.otherAccount", { userEmail })} />
        <Button label={t("accounts.signOut")} size="large" onPress={signOut} />
      </>
    );
  }
  return (
    <Button
      label={t("workspaces.invitation.join")}
      variant="primary"
      size="large"
      loading={accept.isPending}
      onPress={() => accept.mutate({ params: { id } })}
    />
  );
}
