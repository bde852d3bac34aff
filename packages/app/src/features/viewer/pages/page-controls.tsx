import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useReview } from "../review/review-context";
import { PageStepper } from "./page-stepper";

export function PageControls(): ReactNode {
  const { t } = useTranslation();
  const { proof, navigation, pageNumber, openPage, isPageStripOpen, setIsPageStripOpen } =
    useReview();
  const nextAsset = proof.assets[proof.assets.indexOf(proof.asset) + 1];
  const nextFileButton = nextAsset && (
    <Button
      variant="link"
      label={t("viewer.files.next")}
      onPress={() => navigation.setTarget({ versionId: nextAsset.currentVersionId })}
    />
  );
  return (
    <PageStepper
      pageNumber={pageNumber}
      pageCount={proof.version.pageCount}
      onStep={(step) => openPage(pageNumber + step)}
      isPickerOpen={isPageStripOpen}
      onTogglePicker={() => setIsPageStripOpen(!isPageStripOpen)}
      lastPageAction={nextFileButton}
    />
  );
}
