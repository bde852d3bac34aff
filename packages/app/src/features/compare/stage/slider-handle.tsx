import ChevronsLeftRight from "lucide-react-native/icons/chevrons-left-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clamp } from "@/features/canvas/camera/camera";
import type { Slider } from "./use-slider";

const HANDLE_SIZE = 44;

/** By key on the web, and by accessibility action on iOS and Android. */
const STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -0.05,
  ArrowRight: 0.05,
  decrement: -0.1,
  increment: 0.1,
};

interface SliderHandleProps extends Slider {
  width: number;
}

interface DragOptions extends Pick<SliderHandleProps, "position" | "width"> {
  grabOffset: SharedValue<number>;
  onRelease: (position: number) => void;
}

function createDragGesture({ position, width, grabOffset, onRelease }: DragOptions): PanGesture {
  return Gesture.Pan()
    .minDistance(1)
    .onBegin(({ absoluteX }) => {
      "worklet";
      grabOffset.set(absoluteX - position.get() * width);
    })
    .onUpdate(({ absoluteX }) => {
      "worklet";
      position.set(clamp((absoluteX - grabOffset.get()) / width, [0, 1]));
    })
    .onEnd(() => {
      "worklet";
      scheduleOnRN(onRelease, position.get());
    });
}

/** The divider, which can be dragged anywhere along its length. It is white in both themes. */
export function SliderHandle(props: SliderHandleProps): ReactNode {
  const { position, restingPosition, setRestingPosition, width } = props;
  const { t } = useTranslation();
  const grabOffset = useSharedValue(0);
  const gesture = createDragGesture({ position, width, grabOffset, onRelease: setRestingPosition });
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.round(position.get() * width) }],
  }));

  function stepPosition(input: string): void {
    const next = clamp(restingPosition + (STEPS[input] ?? 0), [0, 1]);
    position.set(next);
    setRestingPosition(next);
  }

  const webProps = { onKeyDown: (event: KeyboardEvent) => stepPosition(event.key) };
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.track, trackStyle]}>
        <View style={styles.line} />
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={t("compare.divider")}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(restingPosition * 100)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={(event) => stepPosition(event.nativeEvent.actionName)}
          {...webProps}
          style={styles.handle}
        >
          <ChevronsLeftRight size={20} color="#18181b" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: {
    position: "absolute",
    left: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: "100%",
    alignItems: "center",
    justifyContent: "center",
    cursor: "pointer",
  },
  line: {
    position: "absolute",
    width: 2,
    height: "100%",
    backgroundColor: "#ffffff",
    boxShadow: "0px 0px 2px rgba(0, 0, 0, 0.6)",
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: HANDLE_SIZE / 2,
    backgroundColor: "#ffffff",
    boxShadow: "0px 1px 4px rgba(0, 0, 0, 0.45)",
  },
});
