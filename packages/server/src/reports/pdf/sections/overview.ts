import { logoPaths } from "@cropmark/contract/logo-paths";
import { CONTENT_WIDTH, type Layout, PAGE } from "../layout.ts";
import { COLORS, TEXT_STYLES } from "../styles.ts";
import type { ReportContext } from "./section.ts";

const STATUS_LABELS = {
  active: "Not approved yet",
  changes_requested: "Changes requested",
  approved: "Approved",
  archived: "Archived",
};

const DUE_DATE_FORMAT = new Intl.DateTimeFormat("en-GB", { dateStyle: "medium", timeZone: "UTC" });

const STATUS_PANEL_HEIGHT = 54;

function addMasthead({ layout, content }: ReportContext): void {
  const { document } = layout;
  document.save().translate(PAGE.margin, layout.y).scale(0.6);
  document
    .path(logoPaths.cropMarks.d)
    .lineWidth(logoPaths.cropMarks.strokeWidth)
    .stroke(COLORS.text);
  document.path(logoPaths.tick.d).lineWidth(logoPaths.tick.strokeWidth).stroke(COLORS.accent);
  document.restore();
  const y = layout.y + 9.6;
  const kind = content.includeInternal ? "Internal report, not for clients" : "Proof report";
  layout.drawLabel(content.workspaceName, TEXT_STYLES.heading, {
    x: PAGE.margin + 28,
    y,
    width: 320,
  });
  layout.drawLabel(
    kind,
    { ...TEXT_STYLES.strong, color: COLORS.accent, align: "right" },
    { x: PAGE.margin, y, width: CONTENT_WIDTH },
  );
  layout.addSpace(46);
}

function addFact(layout: Layout, label: string, value: string | null): void {
  if (!value) return;
  layout.addRow({
    minHeight: 16,
    left: () => layout.addText(label, { ...TEXT_STYLES.body, color: COLORS.muted }),
    right: () => layout.addText(value, TEXT_STYLES.body, { indent: 84 }),
  });
}

function describeStatus({ content, formatInstant }: ReportContext): string {
  const { status, requiredReviewerCount, approvedReviewerCount } = content.project;
  if (requiredReviewerCount === 0) return "Nobody has been invited or has decided.";
  const reviewers = requiredReviewerCount === 1 ? "required reviewer" : "required reviewers";
  const progress = `${approvedReviewerCount} of ${requiredReviewerCount} ${reviewers} approved every current file`;
  const approval = content.log.findLast((entry) => entry.type === "project.approved");
  return status === "approved" && approval
    ? `${formatInstant(approval.createdAt)}. ${progress}.`
    : `${progress}.`;
}

function addStatusPanel(context: ReportContext): void {
  const { layout } = context;
  const { status } = context.content.project;
  const color = COLORS[status];
  layout.reserveHeight(STATUS_PANEL_HEIGHT);
  layout.document.save().roundedRect(PAGE.margin, layout.y, CONTENT_WIDTH, STATUS_PANEL_HEIGHT, 6);
  layout.document
    .fillOpacity(0.08)
    .strokeOpacity(0.4)
    .lineWidth(0.75)
    .fillAndStroke(color, color)
    .restore();
  const column = { x: PAGE.margin + 14, width: CONTENT_WIDTH - 28 };
  layout.drawLabel(
    STATUS_LABELS[status],
    { ...TEXT_STYLES.section, color },
    { ...column, y: layout.y + 19 },
  );
  layout.drawLabel(describeStatus(context), TEXT_STYLES.body, { ...column, y: layout.y + 37 });
  layout.addSpace(STATUS_PANEL_HEIGHT);
}

export function addOverview(context: ReportContext): void {
  const { layout, content, formatInstant } = context;
  const { name, orderNumber, dueDate, description, createdAt } = content.project;
  addMasthead(context);
  layout.addText(name, TEXT_STYLES.title);
  layout.addSpace(10);
  addFact(layout, "Order number", orderNumber);
  addFact(layout, "Due date", dueDate && DUE_DATE_FORMAT.format(new Date(dueDate)));
  addFact(layout, "Project created", formatInstant(createdAt));
  addFact(layout, "Report made", formatInstant(content.createdAt));
  addFact(layout, "Time zone", content.timeZone);
  addFact(layout, "Description", description);
  layout.addSpace(14);
  addStatusPanel(context);
}
