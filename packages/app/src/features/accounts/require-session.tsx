import { Redirect, useGlobalSearchParams, usePathname, useSegments } from "expo-router";
import { Fragment, type ReactElement, type ReactNode, useState } from "react";
import { useUser } from "@/data/session-store";

/** The current path with its query. The router lists `[dynamic]` segments as parameters too. */
function useCurrentHref(): string {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const queryEntries = Object.entries(useGlobalSearchParams<Record<string, string>>()).filter(
    ([name]) => !segments.includes(`[${name}]`),
  );
  return queryEntries.length > 0 ? `${pathname}?${new URLSearchParams(queryEntries)}` : pathname;
}

function SignInRedirect(): ReactElement {
  // Captured once, because the current route becomes the sign-in screen before this unmounts.
  const [next] = useState(useCurrentHref());
  return <Redirect href={{ pathname: "/sign-in", params: next === "/" ? {} : { next } }} />;
}

/** Sends a signed-out visitor to sign in and back. Another account gets fresh screens. */
export function RequireSession({ children }: { children: ReactNode }): ReactElement {
  const user = useUser();
  return user ? <Fragment key={user.id}>{children}</Fragment> : <SignInRedirect />;
}
