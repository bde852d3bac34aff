import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ScreenStack } from "@/shell/screen-stack";
import { GuestScope } from "./guest-scope";
import { useStoredGuestSession } from "./guest-sessions";
import { LinkGate } from "./link-gate";

export function ReviewLayout(): ReactNode {
  // A link that is copied out of a sentence can carry its punctuation.
  const linkToken = useLocalSearchParams<{ token: string }>().token.replace(/\W/g, "");
  const session = useStoredGuestSession(linkToken);
  if (!session) return <LinkGate key={linkToken} linkToken={linkToken} />;
  return (
    <GuestScope key={session.token} session={session}>
      <ScreenStack />
    </GuestScope>
  );
}
