import type { ActivityEvent } from "@cropmark/contract/activity/schemas";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/components/ui/text";
import { NextPageStatus } from "@/data/next-page-status";
import { useInfiniteList } from "@/data/queries";
import { QueryState } from "@/data/query-state";
import { useToday } from "@/device/clock";
import { formatDate, toCalendarDate } from "@/i18n/format";
import { ActivityRow } from "./activity-row";
import { describeEvent, isDescribable } from "./descriptions/describe-event";

function getEventDay(event: ActivityEvent): string {
  return toCalendarDate(new Date(event.createdAt));
}

function startsDay(event: ActivityEvent, previousEvent: ActivityEvent | undefined): boolean {
  return !previousEvent || getEventDay(previousEvent) !== getEventDay(event);
}

interface ActivityTabProps {
  projectId: string;
  onOpenShareLinks: () => void;
}

export function ActivityTab({ projectId, onOpenShareLinks }: ActivityTabProps): ReactNode {
  const insets = useSafeAreaInsets();
  const query = useInfiniteList("listActivity", { params: { id: projectId } });

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage();
  }

  function renderEvents(allEvents: ActivityEvent[]): ReactNode {
    const events = allEvents.filter(isDescribable);
    return (
      <FlashList
        data={events}
        keyExtractor={(event) => event.id}
        renderItem={({ item: event, index }) => (
          <View style={styles.item}>
            {startsDay(event, events[index - 1]) && <DayHeading day={getEventDay(event)} />}
            <ActivityRow
              event={event}
              description={describeEvent(event, projectId)}
              onOpenShareLinks={onOpenShareLinks}
            />
          </View>
        )}
        // Anchoring would keep a new event at the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ListFooterComponent={
          <View style={styles.footer(insets.bottom)}>
            {query.hasNextPage && <NextPageStatus error={query.error} onRetry={loadNextPage} />}
          </View>
        }
      />
    );
  }

  return <QueryState query={query}>{renderEvents}</QueryState>;
}

function DayHeading({ day }: { day: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Text variant="label" color="muted" headingLevel={2} style={styles.day}>
      {day === today ? t("activity.today") : formatDate(day)}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  item: {
    alignSelf: "center",
    width: "100%",
    maxWidth: theme.sizes.content,
    paddingHorizontal: theme.spacing[2],
  },
  day: { padding: theme.spacing[2], paddingTop: theme.spacing[4] },
  footer: (bottomInset: number) => ({ paddingBottom: theme.spacing[6] + bottomInset }),
}));
