import type { Annotation } from "@cropmark/contract/feedback/schemas";
import { useState } from "react";
import { useMarkRead } from "@/features/feedback/data/use-mark-read";

type ViewableItemsHandler = (change: { viewableItems: { key: string }[] }) => void;

/** Returns a list's `onViewableItemsChanged`, which marks the rows keyed by annotation id as read. */
export function useReadReceipts(
  projectId: string,
  annotations: readonly Annotation[],
): ViewableItemsHandler {
  const [visibleKeys, setVisibleKeys] = useState<string[]>([]);
  const visibleAnnotations = annotations.filter(({ id }) => visibleKeys.includes(id));
  useMarkRead(projectId, visibleAnnotations);
  return ({ viewableItems }) => setVisibleKeys(viewableItems.map(({ key }) => key));
}
