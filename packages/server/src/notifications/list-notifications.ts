import type { List } from "@cropmark/contract/http/pagination";
import type { Notification, NotificationFilter } from "@cropmark/contract/notifications/schemas";
import { paginateQuery } from "../database/pagination.ts";
import { MAX_UNREAD_COUNT } from "../feedback/unread-counts.ts";
import type { ApiRequest } from "../http/api-request.ts";
import type { Services } from "../services.ts";
import {
  type SelectedNotification,
  selectNotifications,
  toNotification,
} from "./notification-query.ts";
import type { NotificationRow } from "./tables.ts";

const FILTER_CONDITIONS: Record<NotificationFilter, Partial<NotificationRow>> = {
  all: {},
  unread: { read: false },
  mentions: { type: "mention" },
};

export async function listNotifications(
  services: Services,
  { caller, query }: ApiRequest<"listNotifications">,
): Promise<List<Notification>> {
  const conditions = { ...FILTER_CONDITIONS[query.filter], recipientId: caller.id };
  const list = await paginateQuery<SelectedNotification>(
    selectNotifications(services.database).where(conditions),
    { ...query, orderBy: ["notifications.createdAt", "notifications.id"], direction: "desc" },
  );
  return { ...list, items: list.items.map((row) => toNotification(services, row)) };
}

export async function countUnreadNotifications(
  { database }: Services,
  { caller }: ApiRequest<"countUnreadNotifications">,
): Promise<{ count: number }> {
  const rows: unknown[] = await selectNotifications(database)
    .clearSelect()
    .select("notifications.id")
    .where({ recipientId: caller.id, read: false })
    .limit(MAX_UNREAD_COUNT);
  return { count: rows.length };
}
