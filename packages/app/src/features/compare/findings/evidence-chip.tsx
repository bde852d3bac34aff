import type { Annotation } from "@cropmark/contract/feedback/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/status/chip";
import { usePageQuery } from "@/features/canvas/page/use-page";
import { useCompare } from "../state/compare-context";
import { useComparison } from "../state/use-comparison";
import { isInMarkedArea } from "./findings";

/** Says whether the area of `annotation` differs. That is evidence, not proof that it was done. */
export function EvidenceChip({ annotation }: { annotation: Annotation }): ReactNode {
  const { t } = useTranslation();
  const { versions, pairs } = useCompare();
  const pair = pairs.find(({ older }) => older === annotation.page);
  const { data: comparison, isLoading } = useComparison(versions, pair);
  const { data: pageSize, isLoading: isPageLoading } = usePageQuery(
    versions.older,
    annotation.page,
  );

  if (!pair?.newer) return <Chip tone="warning" label={t("compare.evidence.unpaired")} />;
  if (!comparison || !pageSize) {
    const status = isLoading || isPageLoading ? "checking" : "unknown";
    return <Chip label={t(`compare.evidence.${status}`)} />;
  }
  const area = { mark: annotation, pageSize };
  return comparison.regions.some((region) => isInMarkedArea(region, area)) ? (
    <Chip tone="info" label={t("compare.evidence.changed")} />
  ) : (
    <Chip tone="warning" label={t("compare.evidence.unchanged")} />
  );
}
