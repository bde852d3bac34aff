import type { ReactNode } from "react";

/** Browsers get the in-app list and e-mail instead of push notifications. */
export function PushPrompt(): ReactNode {
  return null;
}
