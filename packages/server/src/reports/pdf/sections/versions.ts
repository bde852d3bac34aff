import { groupBy } from "es-toolkit";
import type { AssetRow, VersionRow } from "../../../files/tables.ts";
import { FIGURE_SIZE } from "../figures.ts";
import { TEXT_STYLES } from "../styles.ts";
import { addAnnotation } from "./feedback.ts";
import {
  addFigureRow,
  addSectionTitle,
  BESIDE_FIGURE,
  formatVersionName,
  type ReportContext,
} from "./section.ts";

interface VersionSummary {
  asset: AssetRow;
  version: VersionRow;
  markCount: number;
}

function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}

function describeStanding({ asset, version }: VersionSummary): string {
  if (asset.withdrawnAt) return "Withdrawn";
  return asset.currentVersionId === version.id ? "Current version" : "Replaced by a newer version";
}

function addVersionSummary(
  { layout, findPage, formatInstant }: ReportContext,
  summary: VersionSummary,
): void {
  const { asset, version, markCount } = summary;
  const details = [formatCount(version.sizeBytes, "byte"), formatCount(markCount, "comment")];
  if (version.pageCount > 0) details.unshift(formatCount(version.pageCount, "page"));

  layout.addSpace(8);
  layout.reserveHeight(FIGURE_SIZE.height + 32);
  layout.addText(formatVersionName(asset, version), TEXT_STYLES.heading);
  layout.addSpace(4);
  addFigureRow(layout, {
    page: findPage(version.id, 1),
    addContent() {
      layout.addText(describeStanding(summary), TEXT_STYLES.strong, BESIDE_FIGURE);
      layout.addText(version.fileName, TEXT_STYLES.body, BESIDE_FIGURE);
      layout.addText(details.join(" · "), TEXT_STYLES.caption, BESIDE_FIGURE);
      layout.addText(
        `Uploaded ${formatInstant(version.createdAt)} by ${version.uploaderName}`,
        TEXT_STYLES.caption,
        BESIDE_FIGURE,
      );
      layout.addText(`SHA-256 ${version.sha256}`, TEXT_STYLES.hash, BESIDE_FIGURE);
    },
  });
}

/** Every version of every file, newest first, each followed by its marks. */
export function addVersions(context: ReportContext): void {
  const { assets, versions, annotations, comments } = context.content;
  if (assets.length === 0) return;
  const versionsByAssetId = groupBy(versions, (version) => version.assetId);
  const annotationsByVersionId = groupBy(annotations, (annotation) => annotation.versionId);
  const repliesByAnnotationId = groupBy(comments, (comment) => String(comment.annotationId));

  addSectionTitle(context.layout, "Versions and feedback");
  for (const asset of assets) {
    for (const version of versionsByAssetId[asset.id] ?? []) {
      const versionAnnotations = annotationsByVersionId[version.id] ?? [];
      addVersionSummary(context, { asset, version, markCount: versionAnnotations.length });
      for (const root of versionAnnotations)
        addAnnotation(context, { root, replies: repliesByAnnotationId[root.id] });
    }
  }
}
