import type { Point } from "@cropmark/contract/geometry/schemas";
import {
  type ComposedGesture,
  Gesture,
  type PanGesture,
  PointerType,
} from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const LONG_PRESS_DURATION_MS = 300;
const MOUSE_DRAG_DISTANCE = 6;

/** Where the pointer went down and where it is now. The UI thread updates it. */
export type DragPointer = SharedValue<{ origin: Point; position: Point }>;

interface DragHandlers {
  enabled: boolean;
  /** Receives the point of the press, which a mouse has left by the time a drag starts. */
  onStart: (origin: Point) => void;
  onDrop: (position: Point) => void;
  onCancel: () => void;
}

interface GestureOptions extends DragHandlers {
  pointer: DragPointer;
}

function createPan(
  { pointer, enabled, onStart, onDrop, onCancel }: GestureOptions,
  input: "mouse" | "touch",
): PanGesture {
  return Gesture.Pan()
    .enabled(enabled)
    .maxPointers(1)
    .onTouchesDown(({ pointerType }, stateManager) => {
      "worklet";
      const actualInput = pointerType === PointerType.MOUSE ? "mouse" : "touch";
      if (actualInput !== input) stateManager.fail();
    })
    .onBegin(({ x, y }) => {
      "worklet";
      pointer.set({ origin: { x, y }, position: { x, y } });
    })
    .onStart(() => {
      "worklet";
      scheduleOnRN(onStart, pointer.get().origin);
    })
    .onUpdate(({ x, y }) => {
      "worklet";
      pointer.set({ origin: pointer.get().origin, position: { x, y } });
    })
    .onEnd(({ x, y }, isCompleted) => {
      "worklet";
      if (isCompleted) scheduleOnRN(onDrop, { x, y });
      else scheduleOnRN(onCancel);
    });
}

/** A mouse drags as soon as it moves. A finger must hold first, so that a swipe only scrolls. */
function createDragGesture(options: GestureOptions): ComposedGesture {
  return Gesture.Race(
    createPan(options, "mouse").minDistance(MOUSE_DRAG_DISTANCE),
    createPan(options, "touch").activateAfterLongPress(LONG_PRESS_DURATION_MS),
  );
}

export function useDragGesture(handlers: DragHandlers): {
  gesture: ComposedGesture;
  pointer: DragPointer;
} {
  const pointer = useSharedValue({ origin: { x: 0, y: 0 }, position: { x: 0, y: 0 } });
  return { pointer, gesture: createDragGesture({ ...handlers, pointer }) };
}
