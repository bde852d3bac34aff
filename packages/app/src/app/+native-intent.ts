import { getServerUrl } from "@/data/server-url";
import { resolveDeepLink } from "@/features/server-address/resolve-deep-link";

export function redirectSystemPath({ path }: { path: string }): string {
  return resolveDeepLink(path, getServerUrl());
}
