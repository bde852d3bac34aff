import { useApiQuery } from "@/data/queries";

export function useUnreadNotificationCount(): number {
  return useApiQuery("countUnreadNotifications", {}).data?.count ?? 0;
}
