import { getOutlinePath } from "@cropmark/contract/geometry/outlines";
import type { Box, Mark, Shape } from "@cropmark/contract/geometry/schemas";
import { useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { createStore } from "zustand";
import { ARROW_HEAD_LENGTH } from "../marks/canvas-mark";
import { IDLE, type ToolEvent, transitionTool } from "./tool-machine";

export interface ActiveTool {
  shape: Shape;
  color: string;
  onFinish: (mark: Mark) => void;
}

interface ToolGesture {
  gesture: PanGesture;
  /** The outline being drawn, in viewport coordinates. */
  strokePath: SharedValue<string>;
}

/** Feeds touches to the tool's state machine, which runs outside React's state. */
export function useToolGesture(tool: ActiveTool | null, getFrame: () => Box): ToolGesture {
  const [store] = useState(() => createStore(() => IDLE));
  const strokePath = useSharedValue("");

  function dispatch(event: ToolEvent): void {
    const state = transitionTool(store.getState(), event);
    store.setState(state, true);
    if (state.name === "dragging") {
      const { frame } = state.press;
      strokePath.set(getOutlinePath(state.mark, { frame, arrowHeadLength: ARROW_HEAD_LENGTH }));
      return;
    }
    strokePath.set("");
    if (state.name === "finished") tool?.onFinish(state.mark);
  }

  return { gesture: createToolGesture({ shape: tool?.shape, getFrame, dispatch }), strokePath };
}

interface ToolGestureOptions {
  shape: Shape | undefined;
  getFrame: () => Box;
  dispatch: (event: ToolEvent) => void;
}

/** Uses the touch callbacks, because a pan's own callbacks omit the movement before activation. */
function createToolGesture({ shape, getFrame, dispatch }: ToolGestureOptions): PanGesture {
  return Gesture.Pan()
    .enabled(shape !== undefined)
    .runOnJS(true)
    .onTouchesDown(({ allTouches: [origin, secondTouch] }) => {
      if (!shape || !origin || secondTouch) dispatch({ type: "interrupt" });
      else dispatch({ type: "press", press: { shape, origin, frame: getFrame() } });
    })
    .onTouchesMove(({ allTouches: [point] }) => point && dispatch({ type: "move", point }))
    .onTouchesUp(() => dispatch({ type: "release" }))
    .onTouchesCancelled(() => dispatch({ type: "interrupt" }));
}
