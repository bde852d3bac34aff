import type { Annotation, Comment } from "@cropmark/contract/feedback/schemas";
import { useState } from "react";
import { useMarkRead } from "./use-mark-read";

type ViewableItemsHandler = (change: { viewableItems: { key: string }[] }) => void;

/** Returns a list's `onViewableItemsChanged`, which marks the rows keyed by message id as read. */
export function useReadReceipts(
  projectId: string,
  messages: readonly (Annotation | Comment)[],
): ViewableItemsHandler {
  const [visibleKeys, setVisibleKeys] = useState<string[]>([]);
  const visibleMessages = messages.filter(({ id }) => visibleKeys.includes(id));
  useMarkRead(projectId, visibleMessages);
  return ({ viewableItems }) => setVisibleKeys(viewableItems.map(({ key }) => key));
}
