import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { advanceTime } from "./app";

export const VIEW_SIZE = { width: 390, height: 600 };

const MEASURED_VIEW_DEPTH = 2;
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };

/** Jest lays nothing out, so this reports VIEW_SIZE to each empty view that waits for its size. */
export async function layOutViews() {
  for (let depth = 0; depth < MEASURED_VIEW_DEPTH; depth++) {
    const views = screen.UNSAFE_root.findAll(
      ({ type, props, children }) => type === "View" && props.onLayout && children.length === 0,
    );
    const event = { nativeEvent: { layout: { x: 0, y: 0, ...VIEW_SIZE } } };
    act(() => views.forEach(({ props }) => props.onLayout(event)));
    await advanceTime(500);
  }
}

function findGesture(matchesConfig) {
  const gestures = screen
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }) => props.gesture.toGestureArray());
  return gestures.find(
    ({ handlerName, config }) =>
      handlerName === "PanGestureHandler" && config.enabled && matchesConfig(config),
  );
}

/** Emits the events that Gesture Handler's native side would, with a render after each. */
async function emitGestureEvents({ handlerTag }, events) {
  for (const event of events) {
    const eventName = "oldState" in event ? "onGestureHandlerStateChange" : "onGestureHandlerEvent";
    act(() => DeviceEventEmitter.emit(eventName, { handlerTag, ...event }));
    await advanceTime(50);
  }
}

export function drawStroke(start, end) {
  const touches = [
    { eventType: TOUCH_EVENT_TYPES.down, allTouches: [start] },
    { eventType: TOUCH_EVENT_TYPES.move, allTouches: [end] },
    { eventType: TOUCH_EVENT_TYPES.up, allTouches: [end] },
  ];
  return emitGestureEvents(
    findGesture((config) => config.runOnJS),
    touches,
  );
}

export function dragAfterLongPress(start, end) {
  return emitGestureEvents(
    findGesture((config) => config.activateAfterLongPress),
    [
      { ...start, oldState: State.UNDETERMINED, state: State.BEGAN },
      { ...start, oldState: State.BEGAN, state: State.ACTIVE },
      { ...end, state: State.ACTIVE },
      { ...end, oldState: State.ACTIVE, state: State.END },
    ],
  );
}
