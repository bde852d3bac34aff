import { getProjectPath } from "@cropmark/contract/app-paths";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Touchable } from "@/components/ui/touchable";
import { CARD_GAP } from "../board-layout";
import { useDragStore } from "../drag/drag-store";
import { DropIndicator } from "../drag/drop-indicator";
import { CardContent, type CardContentProps, CardSurface } from "./card-content";
import { useCardFocus } from "./card-focus";

interface ProjectCardProps extends CardContentProps {
  /** The card's index in its column. */
  index: number;
  menu: ReactNode;
}

export function ProjectCard({ card, index, isInFinalStage, menu }: ProjectCardProps): ReactNode {
  const focusRef = useCardFocus(card.id, index);
  const isDragged = useDragStore((state) => state.source?.card.id === card.id);
  return (
    <View style={styles.cell}>
      <CardSurface style={isDragged && styles.dragged}>
        <Touchable
          ref={focusRef}
          onPress={() => router.push(getProjectPath({ projectId: card.id }))}
        >
          <CardContent card={card} isInFinalStage={isInFinalStage} />
        </Touchable>
        {/* The key closes an open menu when the list recycles this cell for another card. */}
        <View key={card.id} style={styles.menu}>
          {menu}
        </View>
      </CardSurface>
      <DropIndicator stageId={card.stageId} afterProjectId={card.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CARD_GAP, paddingBottom: CARD_GAP },
  dragged: { opacity: 0.35 },
  menu: { position: "absolute", top: 2, right: 2 },
});
