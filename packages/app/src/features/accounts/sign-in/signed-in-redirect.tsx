import { router, useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { useSignInParams } from "./use-sign-in-params";

/** Replaces every sign-in step in the stack with the screen that the user was heading for. */
export function SignedInRedirect(): ReactNode {
  const { next = "/workspaces" } = useSignInParams();
  useFocusEffect(
    useCallback(() => {
      if (router.canDismiss()) router.dismissAll();
      router.replace(next);
    }, [next]),
  );
  return null;
}
