import type { Page } from "@cropmark/contract/files/schemas";
import { toFrameBox } from "@cropmark/contract/geometry/frames";
import { getMarkBounds } from "@cropmark/contract/geometry/marks";
import type { Shape, Size } from "@cropmark/contract/geometry/schemas";
import { type ReactNode, useState } from "react";
import { useCamera } from "@/features/canvas/camera/use-camera";
import { Canvas } from "@/features/canvas/canvas";
import { BackdropMenu } from "@/features/canvas/controls/backdrop-menu";
import { CanvasControls, getCanvasInsets } from "@/features/canvas/controls/canvas-controls";
import { ZoomControl } from "@/features/canvas/controls/zoom-control";
import { MarkLayer } from "@/features/canvas/marks/mark-layer";
import { MeasuredView } from "@/features/canvas/measured-view";
import type { Backdrop } from "@/features/canvas/page/backdrops";
import { PageLayer } from "@/features/canvas/page/page-layer";
import { PageQueryState } from "@/features/canvas/page/preview-states";
import { PreviewStatus } from "@/features/canvas/page/preview-status";
import { usePreviewLoad } from "@/features/canvas/page/use-preview-load";
import type { ActiveTool } from "@/features/canvas/tools/use-tool-gesture";
import { useMarkVersionRead } from "@/features/notifications/use-mark-version-read";
import { useReview } from "../review/review-context";
import { useRecordSeenPage } from "../seen-pages-store";
import { ToolHint } from "./tool-hint";
import { Toolbar } from "./toolbar";
import { useMarkShortcuts } from "./use-mark-shortcuts";
import { useStageMarks } from "./use-stage-marks";

/** A selected mark that is smaller than this on screen is zoomed in on. */
const MIN_SELECTED_LENGTH = 32;
const MIN_WIDTH_FOR_ZOOM_CONTROL = 356;

interface StageProps {
  /** The height of the sheet or the system bar that covers the stage's bottom edge. */
  bottomOffset: number;
  showsToolbar: boolean;
}

/** The Viewer's canvas with its floating controls. Only this subtree renders with the camera. */
export function Stage(props: StageProps): ReactNode {
  const { proof, pageQuery } = useReview();
  return (
    <MeasuredView>
      {(viewport) => (
        <PageQueryState versionId={proof.version.id} query={pageQuery}>
          {(page) => <PageStage {...props} page={page} viewport={viewport} />}
        </PageQueryState>
      )}
    </MeasuredView>
  );
}

interface PageStageProps extends StageProps {
  page: Page;
  viewport: Size;
}

function PageStage({ page, viewport, bottomOffset, showsToolbar }: PageStageProps): ReactNode {
  const { proof, canComment, selected, color, placeMark, openPage } = useReview();
  const { marks, focusedMark, handleTap } = useStageMarks();
  const [activeShape, setActiveShape] = useState<Shape | null>(null);
  const [backdrop, setBackdrop] = useState<Backdrop | null>(null);
  const previewLoad = usePreviewLoad(page.previewUrl);

  const bounds = { x: 0, y: 0, width: page.width, height: page.height };
  const camera = useCamera({
    viewport,
    insets: getCanvasInsets({ viewport, bottomOffset, hasToolbar: showsToolbar }),
    content: { ...bounds, resolution: page.fullSize.width / page.width },
    contentKey: String(page.number),
    target: focusedMark && {
      box: toFrameBox(getMarkBounds(focusedMark), bounds),
      minLength: selected ? MIN_SELECTED_LENGTH : 0,
    },
    isCovered: !showsToolbar || focusedMark !== null,
  });
  useMarkShortcuts(camera, bounds);

  useMarkVersionRead(proof.version.id);
  useRecordSeenPage(proof.version.id, previewLoad.status === "loaded" ? page.number : null);

  const hasTools = canComment && showsToolbar;
  const tool: ActiveTool | null = activeShape && {
    shape: activeShape,
    color,
    onFinish: (mark) => {
      // A tool draws one mark, so the next drag pans again and nobody is stuck drawing.
      setActiveShape(null);
      placeMark(mark);
    },
  };
  const bottomControls = (
    <>
      {hasTools && previewLoad.status === "loaded" && <ToolHint activeShape={activeShape} />}
      {hasTools && <Toolbar activeShape={activeShape} onChange={setActiveShape} />}
      {showsToolbar && viewport.width >= MIN_WIDTH_FOR_ZOOM_CONTROL && (
        <ZoomControl camera={camera} />
      )}
    </>
  );

  return (
    <>
      <Canvas
        camera={camera}
        bounds={bounds}
        tool={hasTools ? tool : null}
        onTap={handleTap}
        onSwipe={focusedMark ? undefined : (step) => openPage(page.number + step)}
      >
        <PageLayer
          camera={camera}
          page={page}
          bounds={bounds}
          versionNumber={proof.version.number}
          backdrop={backdrop}
          previewLoad={previewLoad}
        />
        <MarkLayer camera={camera} bounds={bounds} marks={marks} />
      </Canvas>
      <CanvasControls
        bottomOffset={bottomOffset}
        top={
          page.backdrop && <BackdropMenu value={backdrop ?? page.backdrop} onChange={setBackdrop} />
        }
        bottom={previewLoad.status !== "failed" && bottomControls}
      />
      <PreviewStatus previewLoad={previewLoad} />
    </>
  );
}
