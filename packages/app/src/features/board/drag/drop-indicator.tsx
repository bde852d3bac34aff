import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { CardPosition } from "@/features/projects/use-move-project";
import { CARD_GAP } from "../board-layout";
import { useDragStore } from "./drag-store";

const LINE_HEIGHT = 2;

/** A line along its parent's bottom edge, shown while a drop would land at this position. */
export function DropIndicator({ stageId, afterProjectId }: CardPosition): ReactNode {
  const isTarget = useDragStore(
    ({ target }) => target?.stageId === stageId && target.afterProjectId === afterProjectId,
  );
  return isTarget ? <View style={styles.line} /> : null;
}

const styles = StyleSheet.create((theme) => ({
  line: {
    position: "absolute",
    left: CARD_GAP,
    right: CARD_GAP,
    bottom: (CARD_GAP - LINE_HEIGHT) / 2,
    height: LINE_HEIGHT,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.accentText,
  },
}));
