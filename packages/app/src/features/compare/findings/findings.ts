import type { ChangedRegion, Comparison, TextChange } from "@cropmark/contract/comparisons/schemas";
import { hasArea } from "@cropmark/contract/geometry/boxes";
import { overlapsRegion } from "@cropmark/contract/geometry/overlap";
import type { Mark, Size } from "@cropmark/contract/geometry/schemas";
import { partition } from "es-toolkit/array";
import type { LocalAnnotation } from "@/features/feedback/data/pending-messages";

type SectionName = "feedback" | "unrequested" | "text";

export type Finding =
  | { kind: "heading"; section: SectionName }
  | { kind: "annotation"; id: string; annotation: LocalAnnotation }
  | { kind: "region"; index: number; region: ChangedRegion }
  | { kind: "text"; index: number; change: TextChange };

/** Whether `region` lies in the area of `mark`, which is on the older page. */
export function isInMarkedArea(
  region: ChangedRegion,
  { mark, pageSize }: { mark: Mark; pageSize: Size },
): boolean {
  return hasArea(region.older) && overlapsRegion(mark, { region: region.older, pageSize });
}

interface FindingSources {
  /** From all pages of the older version. */
  annotations: readonly LocalAnnotation[];
  /** The pair on screen, once its comparison and its older page have loaded. */
  pair: { comparison: Comparison; olderPage: Size & { number: number } } | undefined;
}

function listUnrequestedChanges({ annotations, pair }: FindingSources): Finding[] {
  if (!pair) return [];
  const { comparison, olderPage: pageSize } = pair;
  const marks = annotations.filter(({ page }) => page === pair.olderPage.number);
  return comparison.regions.flatMap((region, index): Finding[] =>
    marks.some((mark) => isInMarkedArea(region, { mark, pageSize }))
      ? []
      : [{ kind: "region", index, region }],
  );
}

function createSection(section: SectionName, findings: Finding[]): Finding[] {
  return findings.length > 0 ? [{ kind: "heading", section }, ...findings] : [];
}

/** Lists the open and the resolved marks, the changes that no mark asked for, and the changed words. */
export function listFindings(sources: FindingSources): Finding[] {
  const [resolved, open] = partition(sources.annotations, (annotation) => annotation.resolved);
  const feedback = [...open, ...resolved].map((annotation): Finding => ({
    kind: "annotation",
    id: annotation.id,
    annotation,
  }));
  const textChanges = (sources.pair?.comparison.textChanges ?? []).map(
    (change, index): Finding => ({ kind: "text", index, change }),
  );
  return [
    ...createSection("feedback", feedback),
    ...createSection("unrequested", listUnrequestedChanges(sources)),
    ...createSection("text", textChanges),
  ];
}
