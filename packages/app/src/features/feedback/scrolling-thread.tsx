import { type ReactNode, useEffect, useRef, useState } from "react";
import { type LayoutRectangle, ScrollView, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { LocalMessage } from "./data/pending-messages";
import { useMarkRead } from "./data/use-mark-read";
import { useReplies } from "./data/use-replies";
import { ThreadMessages } from "./thread";

const SCROLL_EVENT_INTERVAL_MS = 100;

type VerticalRange = Pick<LayoutRectangle, "y" | "height">;

function isOverlapping(range: VerticalRange | undefined, viewport: VerticalRange): boolean {
  return (
    range !== undefined &&
    range.y < viewport.y + viewport.height &&
    range.y + range.height > viewport.y
  );
}

interface ScrollingThreadProps {
  root: LocalMessage;
  /** The reply that a link points to. */
  highlightedId?: string;
  style?: ViewStyle;
}

/** Opens at the linked or first unread reply, and marks replies as read as they scroll into view. */
export function ScrollingThread({ root, highlightedId, style }: ScrollingThreadProps): ReactNode {
  const { replies, query } = useReplies(root);
  const scrollRef = useRef<ScrollView>(null);
  const viewport = useRef<VerticalRange>({ y: 0, height: 0 });
  const rangesById = useRef(new Map<string, VerticalRange>());
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const unreadReplies = replies.filter((reply) => reply.isUnread);
  useMarkRead(root.projectId, [root, ...unreadReplies.filter(({ id }) => visibleIds.includes(id))]);

  // The server may confirm a reply before its first layout, so its id outlasts the pending state.
  const sentId = useRef<string>(undefined);
  const pendingId = replies.findLast((reply) => reply.isPending)?.id;
  useEffect(() => {
    if (pendingId) sentId.current = pendingId;
  }, [pendingId]);

  function updateVisibleIds(viewportChange: Partial<VerticalRange> = {}): void {
    viewport.current = { ...viewport.current, ...viewportChange };
    const ids = unreadReplies
      .map(({ id }) => id)
      .filter((id) => isOverlapping(rangesById.current.get(id), viewport.current));
    if (ids.length > 0) setVisibleIds(ids);
  }

  function handleReplyLayout(id: string, range: VerticalRange): void {
    const isTarget = id === sentId.current || id === (highlightedId ?? unreadReplies[0]?.id);
    if (isTarget && !rangesById.current.has(id))
      scrollRef.current?.scrollTo({ y: range.y, animated: false });
    rangesById.current.set(id, range);
    updateVisibleIds();
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => updateVisibleIds({ y: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => updateVisibleIds({ height: nativeEvent.layout.height })}
      style={style}
    >
      <View style={styles.messages}>
        <ThreadMessages
          root={root}
          replies={replies}
          query={query}
          highlightedId={highlightedId}
          onReplyLayout={handleReplyLayout}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  messages: { paddingHorizontal: theme.spacing[4] },
}));
