import type { Stage } from "@cropmark/contract/workspaces/schemas";
import type { ReactNode } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { CardContent, CardSurface } from "../card/card-content";
import { useDragStore } from "./drag-store";
import type { CardFrame } from "./hit-testing";
import type { DragPointer } from "./use-drag-gesture";

interface DragPreviewProps {
  pointer: DragPointer;
  stages: Stage[];
}

/** The copy of the dragged card that follows the pointer. */
export function DragPreview(props: DragPreviewProps): ReactNode {
  const source = useDragStore((state) => state.source);
  return source && <LiftedCard {...props} source={source} />;
}

function LiftedCard({
  pointer,
  stages,
  source: { card, x: left, y: top, width },
}: DragPreviewProps & { source: CardFrame }): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const { origin, position } = pointer.get();
    return {
      transform: [
        { translateX: position.x - origin.x },
        { translateY: position.y - origin.y },
        { rotate: "2deg" },
      ],
    };
  });
  const isInFinalStage = stages.some((stage) => stage.isFinal && stage.id === card.stageId);
  return (
    <Animated.View
      aria-hidden
      style={[{ position: "absolute", left, top, width, pointerEvents: "none" }, animatedStyle]}
    >
      <CardSurface style={styles.lifted}>
        <CardContent card={card} isInFinalStage={isInFinalStage} />
      </CardSurface>
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({ lifted: { boxShadow: theme.shadows.overlay } }));
