import { containsPoint, getBoundingBox } from "@cropmark/contract/geometry/boxes";
import { toFrameBox, toPagePoint } from "@cropmark/contract/geometry/frames";
import { getMarkBounds } from "@cropmark/contract/geometry/marks";
import type { Box, Mark, Point, Shape } from "@cropmark/contract/geometry/schemas";
import { simplifyStroke } from "@cropmark/contract/geometry/simplify-stroke";

/** A pointer that stays within this distance of its origin taps, and otherwise drags. */
const DRAG_THRESHOLD = 8;

/** `origin` and `frame` are in viewport coordinates, as they were when the pointer went down. */
interface Press {
  shape: Shape;
  origin: Point;
  frame: Box;
}

export type ToolState =
  | { name: "idle" }
  | { name: "pressed"; press: Press }
  | { name: "dragging"; press: Press; mark: Mark }
  | { name: "finished"; mark: Mark };

export type ToolEvent =
  | { type: "press"; press: Press }
  | { type: "move"; point: Point }
  | { type: "release" }
  /** A second finger, or a touch that the system cancelled. */
  | { type: "interrupt" };

export const IDLE: ToolState = { name: "idle" };

function dragTo(state: Extract<ToolState, { press: Press }>, point: Point): ToolState {
  const { press } = state;
  const { shape } = press;
  const from = toPagePoint(press.origin, press.frame);
  const to = toPagePoint(point, press.frame);
  switch (shape) {
    case "pin":
      // Dragging with the pin tool pans.
      return IDLE;
    case "rect":
    case "circle":
      return { name: "dragging", press, mark: { shape, geometry: getBoundingBox([from, to]) } };
    case "arrow":
      return { name: "dragging", press, mark: { shape, geometry: { from, to } } };
    case "freehand": {
      const drawn = state.name === "dragging" ? state.mark : null;
      const points = drawn?.shape === "freehand" ? drawn.geometry.points : [from];
      return { name: "dragging", press, mark: { shape, geometry: { points: [...points, to] } } };
    }
  }
}

function finishTap({ shape, origin, frame }: Press): ToolState {
  if (shape !== "pin" || !containsPoint(frame, origin)) return IDLE;
  return { name: "finished", mark: { shape, geometry: toPagePoint(origin, frame) } };
}

function finishDrag(mark: Mark, frame: Box): ToolState {
  const bounds = getMarkBounds(mark);
  const { width, height } = toFrameBox(bounds, frame);
  // A drag beside the page has been clamped onto one of its edges.
  const isOffPage =
    Math.max(bounds.x, bounds.y) === 1 ||
    Math.min(bounds.x + bounds.width, bounds.y + bounds.height) === 0;
  if (isOffPage || Math.hypot(width, height) < DRAG_THRESHOLD) return IDLE;
  if (mark.shape !== "freehand") return { name: "finished", mark };
  const points = simplifyStroke(mark.geometry.points, frame);
  return { name: "finished", mark: { shape: "freehand", geometry: { points } } };
}

/** The transitions of every tool. Only a release reaches "finished", so an interruption leaves no mark. */
export function transitionTool(state: ToolState, event: ToolEvent): ToolState {
  if (event.type === "press") return { name: "pressed", press: event.press };
  if (event.type === "interrupt" || state.name === "idle" || state.name === "finished") return IDLE;

  if (event.type === "release") {
    if (state.name === "pressed") return finishTap(state.press);
    return finishDrag(state.mark, state.press.frame);
  }

  const { origin } = state.press;
  const distance = Math.hypot(event.point.x - origin.x, event.point.y - origin.y);
  return state.name === "pressed" && distance < DRAG_THRESHOLD ? state : dragTo(state, event.point);
}
