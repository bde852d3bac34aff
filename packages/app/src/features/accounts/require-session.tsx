import { getSignInPath } from "@cropmark/contract/app-paths";
import { Redirect, useGlobalSearchParams, usePathname, useSegments } from "expo-router";
import { Fragment, type ReactElement, type ReactNode, useState } from "react";
import { useHasSignedOut, useUser } from "@/data/session-store";

/** The current path with its query. The router lists `[dynamic]` segments as parameters too. */
function useCurrentHref(): string {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const queryEntries = Object.entries(useGlobalSearchParams<Record<string, string>>()).filter(
    ([name]) => !segments.includes(`[${name}]`),
  );
  return queryEntries.length > 0 ? `${pathname}?${new URLSearchParams(queryEntries)}` : pathname;
}

function SignInRedirect({ shouldReturn }: { shouldReturn: boolean }): ReactElement {
  // Captured once, because the current route becomes the sign-in screen before this unmounts.
  const [href] = useState(useCurrentHref());
  return <Redirect href={getSignInPath(shouldReturn && href !== "/" ? { next: href } : {})} />;
}

/** Sends a signed-out visitor to sign in and back. Another account gets fresh screens. */
export function RequireSession({ children }: { children: ReactNode }): ReactElement {
  const user = useUser();
  const hasSignedOut = useHasSignedOut();
  const [wasSignedIn] = useState(user !== null);
  if (user) return <Fragment key={user.id}>{children}</Fragment>;
  // The screen that someone signed out from is no target for whoever signs in next.
  return <SignInRedirect shouldReturn={!(wasSignedIn && hasSignedOut)} />;
}
