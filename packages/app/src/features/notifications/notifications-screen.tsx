import {
  type Notification,
  NOTIFICATION_FILTERS,
  type NotificationFilter,
} from "@cropmark/contract/notifications/schemas";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/layout/header";
import { Screen } from "@/components/ui/layout/screen";
import { EmptyState } from "@/components/ui/status/empty-state";
import { Tabs } from "@/components/ui/tabs";
import { showErrorToast } from "@/data/error-messages";
import { NextPageStatus } from "@/data/next-page-status";
import { useInfiniteList, useWholeList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { useApiMutation } from "@/data/use-api-mutation";
import { PushPrompt } from "@/features/push/push-prompt";
import { NOTIFICATION_QUERY_KEYS } from "./cache-rules";
import { NotificationRow } from "./notification-row";
import { useUnreadNotificationCount } from "./use-unread-count";

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<NotificationFilter>("all");
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useApiMutation("markNotificationsRead", {
    invalidates: NOTIFICATION_QUERY_KEYS,
    onError: showErrorToast,
  });
  const markAllButton = unreadCount > 0 && (
    <Button
      variant="ghost"
      icon={CheckCheck}
      label={t("notifications.markAllRead")}
      loading={markAllRead.isPending}
      onPress={() => markAllRead.mutate({ body: {} })}
    />
  );
  return (
    <Screen>
      <Header title={t("notifications.title")} actions={markAllButton} />
      <PushPrompt />
      <Tabs
        label={t("notifications.filters.label")}
        options={NOTIFICATION_FILTERS.map((value) => ({
          value,
          label: t(`notifications.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      <NotificationList key={filter} filter={filter} />
    </Screen>
  );
}

function NotificationList({ filter }: { filter: NotificationFilter }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useInfiniteList("listNotifications", { query: { filter } });
  const workspaceCount = useWholeList("listWorkspaces", {}).data?.length ?? 0;
  const markRead = useApiMutation("markNotificationsRead", {
    invalidates: NOTIFICATION_QUERY_KEYS,
  });

  function openNotification({ id, read, path }: Notification): void {
    if (!read) markRead.mutate({ body: { ids: [id] } });
    router.push(path);
  }

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage();
  }

  function renderList(notifications: Notification[]): ReactNode {
    if (notifications.length === 0) {
      return (
        <EmptyState
          icon={Bell}
          title={t(`notifications.empty.${filter}.title`)}
          message={t(`notifications.empty.${filter}.message`)}
        />
      );
    }
    return (
      <FlashList
        data={notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            showsWorkspace={workspaceCount > 1}
            onPress={() => openNotification(item)}
          />
        )}
        // Anchoring would keep a new notification at the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        ListFooterComponent={
          <View style={styles.footer(insets.bottom)}>
            {query.hasNextPage && <NextPageStatus error={query.error} onRetry={loadNextPage} />}
          </View>
        }
      />
    );
  }

  return <QueryState query={query}>{renderList}</QueryState>;
}

const styles = StyleSheet.create((theme) => ({
  footer: (bottomInset: number) => ({ paddingBottom: theme.spacing[6] + bottomInset }),
}));
