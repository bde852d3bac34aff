import type { Confirmation, Decision, OutdatedReason } from "@cropmark/contract/approvals/schemas";
import { groupBy, keyBy } from "es-toolkit";
import type { Column } from "../layout.ts";
import { COLORS, TEXT_STYLES } from "../styles.ts";
import {
  addFigureRow,
  addRuledRow,
  addSectionTitle,
  BESIDE_FIGURE,
  formatVersionName,
  type ReportContext,
} from "./section.ts";

const KIND_LABELS = { approved: "Approved", changes_requested: "Changes requested" };

const CONFIRMATION_LABELS: Record<Confirmation, string> = {
  account: "Confirmed by account sign-in",
  personal_link: "Confirmed by a personal link mailed to this address",
  code: "Confirmed by a code mailed to this address",
  none: "Unconfirmed: the name and address were only typed",
};

const OUTDATED_LABELS: Record<OutdatedReason, string> = {
  file_withdrawn: "the file was withdrawn",
  version_replaced: "a newer version replaced this one",
  reviewer_removed: "the reviewer was removed",
  project_reopened: "the project was reopened",
  unconfirmed: "an invited reviewer counts only when confirmed",
  changed: "the reviewer decided again",
};

function addDecision(
  { layout, formatInstant }: ReportContext,
  decision: Decision,
  column?: Column,
): void {
  const { kind, reviewerName, reviewerEmail, confirmation, outdatedReason, note, createdAt } =
    decision;
  const color = outdatedReason ? COLORS.muted : COLORS[kind];
  layout.addText(
    `${KIND_LABELS[kind]} by ${reviewerName}`,
    { ...TEXT_STYLES.strong, color },
    column,
  );
  if (outdatedReason)
    layout.addText(
      `Outdated: ${OUTDATED_LABELS[outdatedReason]}`,
      { ...TEXT_STYLES.small, weight: "bold" },
      column,
    );
  layout.addText(`${formatInstant(createdAt)} · ${reviewerEmail}`, TEXT_STYLES.caption, column);
  layout.addText(CONFIRMATION_LABELS[confirmation], TEXT_STYLES.caption, column);
  if (note) layout.addText(note, TEXT_STYLES.message, column);
}

/** Each current file, with the decisions that stand on it. */
export function addSignOff(context: ReportContext): void {
  const { layout, content, findPage, formatInstant } = context;
  const versionsById = keyBy(content.versions, (version) => version.id);
  const decisionsByVersionId = groupBy(
    content.decisions.filter((decision) => !decision.outdated),
    (decision) => decision.versionId,
  );
  const assets = content.assets.filter((asset) => asset.withdrawnAt === null);

  addSectionTitle(layout, "Sign-off");
  if (assets.length === 0) layout.addText("This project has no files.", TEXT_STYLES.body);
  for (const asset of assets) {
    const version = versionsById[asset.currentVersionId];
    const decisions = decisionsByVersionId[asset.currentVersionId] ?? [];
    addFigureRow(layout, {
      page: findPage(asset.currentVersionId, 1),
      addContent() {
        layout.addText(formatVersionName(asset, version), TEXT_STYLES.heading, BESIDE_FIGURE);
        layout.addText(`SHA-256 ${version?.sha256}`, TEXT_STYLES.hash, BESIDE_FIGURE);
        if (decisions.length === 0)
          layout.addText("No current decision on this version.", TEXT_STYLES.body, BESIDE_FIGURE);
        for (const decision of decisions) {
          layout.addSpace(7);
          layout.reserveHeight(40);
          addDecision(context, decision, BESIDE_FIGURE);
        }
      },
    });
  }
  for (const { sentence, createdAt } of content.log.filter(
    ({ type }) => type === "reviewer.removed",
  )) {
    addRuledRow(layout, () => {
      layout.addText(sentence, TEXT_STYLES.body);
      layout.addText(formatInstant(createdAt), TEXT_STYLES.caption);
    });
  }
}

/** Every decision in order, outdated ones included. */
export function addDecisionHistory(context: ReportContext): void {
  const { layout, content } = context;
  if (content.decisions.length === 0) return;
  const assetsById = keyBy(content.assets, (asset) => asset.id);
  const versionNames = new Map(
    content.versions.map((version) => [
      version.id,
      formatVersionName(assetsById[version.assetId], version),
    ]),
  );

  addSectionTitle(layout, "All decisions");
  for (const decision of content.decisions) {
    addRuledRow(
      layout,
      () => {
        layout.addText(versionNames.get(decision.versionId) ?? "", TEXT_STYLES.body);
        addDecision(context, decision);
      },
      66,
    );
  }
}
