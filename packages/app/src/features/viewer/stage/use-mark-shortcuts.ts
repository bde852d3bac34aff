import { getBoxCenter } from "@cropmark/contract/geometry/boxes";
import { toFramePoint, toPagePoint } from "@cropmark/contract/geometry/frames";
import type { Box, Point } from "@cropmark/contract/geometry/schemas";
import { useTranslation } from "react-i18next";
import { ARROW_KEYS } from "@/features/canvas/arrow-keys";
import { toViewportBox } from "@/features/canvas/camera/camera";
import type { CameraController } from "@/features/canvas/camera/use-camera";
import { useShortcuts } from "@/keyboard/use-shortcuts";
import { useReview } from "../review/review-context";

const PIN_STEP = 16;

/** Steps through the marks, and places and moves a pin, by keyboard. */
export function useMarkShortcuts(camera: CameraController, bounds: Box): void {
  const { t } = useTranslation();
  const { canComment, draft, pageNumber, placeMark, stepSelection } = useReview();
  const pin = draft?.page === pageNumber && draft.mark.shape === "pin" ? draft.mark.geometry : null;

  /** Offsets the draft's pin, or else the centre of the view, by `offset` in the viewport. */
  function placePin(offset: Point): void {
    const frame = toViewportBox(camera.live.get(), bounds);
    const { x, y } = pin ? toFramePoint(pin, frame) : getBoxCenter(camera.layout.area);
    placeMark({ shape: "pin", geometry: toPagePoint({ x: x + offset.x, y: y + offset.y }, frame) });
  }

  useShortcuts(t("viewer.list.title"), [
    { keys: "j", description: t("viewer.thread.next"), run: () => stepSelection(1) },
    { keys: "k", description: t("viewer.thread.previous"), run: () => stepSelection(-1) },
    {
      keys: "c",
      description: t("viewer.draft.shortcut"),
      enabled: canComment && !draft,
      run: () => placePin({ x: 0, y: 0 }),
    },
    ...ARROW_KEYS.map(({ key, direction, x, y }) => ({
      keys: key,
      description: t(`viewer.draft.nudge.${direction}`),
      enabled: pin !== null,
      run: () => placePin({ x: x * PIN_STEP, y: y * PIN_STEP }),
    })),
  ]);
}
