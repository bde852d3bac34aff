import { type ReactNode, useEffect, useRef, useState } from "react";
import { type LayoutRectangle, ScrollView, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { LocalMessage } from "./data/pending-messages";
import { useReplies } from "./data/use-replies";
import { ThreadMessages } from "./thread";

interface ScrollingThreadProps {
  root: LocalMessage;
  /** The reply that a link points to. */
  highlightedId?: string;
  style?: ViewStyle;
}

/** Opens at the linked or first unread message, and follows the replies that the user sends. */
export function ScrollingThread({ root, highlightedId, style }: ScrollingThreadProps): ReactNode {
  const { replies, query } = useReplies(root);
  const scrollRef = useRef<ScrollView>(null);
  const laidOutIds = useRef(new Set<string>());
  // Opening the thread marks its root as read.
  const [wasRootUnread] = useState(root.isUnread);
  const firstUnread = wasRootUnread ? root : replies.find((reply) => reply.isUnread);
  const openingId = highlightedId ?? firstUnread?.id;

  // The server may confirm a reply before its first layout, so its id outlasts the pending state.
  const sentId = useRef<string>(undefined);
  const pendingId = replies.findLast((reply) => reply.isPending)?.id;
  useEffect(() => {
    if (pendingId) sentId.current = pendingId;
  }, [pendingId]);

  function handleReplyLayout(id: string, { y }: LayoutRectangle): void {
    if (laidOutIds.current.has(id)) return;
    laidOutIds.current.add(id);
    if (id === sentId.current || id === openingId)
      scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled" style={style}>
      <View style={styles.messages}>
        <ThreadMessages
          root={root}
          replies={replies}
          query={query}
          getScrollView={() => scrollRef.current}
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
