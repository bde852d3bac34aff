export const OUTBOX_KEY_PREFIX = "cropmark.outbox|";
export const CACHE_KEY_PREFIX = "cropmark.cache|";

/** Scopes stored data to one user or guest on one server. */
export function getOwnerKey(serverUrl: string, identityId: string | null): string {
  return `${serverUrl}|${identityId}`;
}
