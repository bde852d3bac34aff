export function getUnsubscribePath(token: string): string {
  return `/unsubscribe/${token}`;
}
