import { useIdentity } from "@/data/data-context";
import { useServerUrl } from "@/data/server-url";

/** Scopes stored data to the enclosing user or guest, on this server. */
export function useOwnerKey(): string {
  return `${useServerUrl()}|${useIdentity().id}`;
}
