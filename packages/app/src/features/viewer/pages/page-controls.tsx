import type { ReactNode } from "react";
import { useReview } from "../review/review-context";
import { PageStepper } from "./page-stepper";

export function PageControls(): ReactNode {
  const { proof, pageNumber, openPage, isPageStripOpen, setIsPageStripOpen } = useReview();
  return (
    <PageStepper
      pageNumber={pageNumber}
      pageCount={proof.version.pageCount}
      onStep={(step) => openPage(pageNumber + step)}
      isPickerOpen={isPageStripOpen}
      onTogglePicker={() => setIsPageStripOpen(!isPageStripOpen)}
    />
  );
}
