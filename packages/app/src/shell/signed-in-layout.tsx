import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useServerUrl } from "@/data/server-url";
import { RequireSession } from "@/features/accounts/require-session";
import { CommandPalette } from "@/features/command-palette/command-palette";
import { OfflineFrame } from "@/features/offline/offline-frame";
import { usePushNotifications } from "@/features/push/use-push-notifications";
import { ScreenStack } from "./screen-stack";
import { useCurrentWorkspace, useTrackCurrentWorkspace } from "./use-current-workspace";

export function SignedInLayout(): ReactNode {
  if (useServerUrl() === "") return <Redirect href="/server" />;
  return (
    <RequireSession>
      <SignedInScreens />
    </RequireSession>
  );
}

function SignedInScreens(): ReactNode {
  useTrackCurrentWorkspace();
  usePushNotifications();
  const workspace = useCurrentWorkspace();
  return (
    <OfflineFrame>
      <ScreenStack />
      {workspace && <CommandPalette workspaceId={workspace.id} />}
    </OfflineFrame>
  );
}
