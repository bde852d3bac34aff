import type { ReactNode } from "react";
import { RequireSession } from "@/features/accounts/require-session";
import { OfflineFrame } from "@/features/offline/offline-frame";
import { ThemedStack } from "./themed-stack";
import { useTrackCurrentWorkspace } from "./use-current-workspace";

export function SignedInLayout(): ReactNode {
  return (
    <RequireSession>
      <SignedInScreens />
    </RequireSession>
  );
}

function SignedInScreens(): ReactNode {
  useTrackCurrentWorkspace();
  return (
    <OfflineFrame>
      <ThemedStack />
    </OfflineFrame>
  );
}
