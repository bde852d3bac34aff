import type { CoveredVersion } from "@cropmark/contract/approvals/events";
import type { MailPurpose } from "@cropmark/contract/approvals/schemas";
import type { LinkSender } from "@cropmark/contract/sharing/schemas";
import { compact } from "es-toolkit";
import type { MailBlock } from "../../mail/blocks.ts";
import type { ProjectRow } from "../../projects/tables.ts";
import type { ReviewerRow } from "../../sharing/tables.ts";

const MAX_LISTED_FILE_COUNT = 8;

// A due date has no zone. It is parsed and formatted in UTC so that it cannot shift.
const DUE_DATE_FORMAT = new Intl.DateTimeFormat("en-GB", { dateStyle: "full", timeZone: "UTC" });

interface RequestContent extends LinkSender {
  purpose: MailPurpose;
  project: ProjectRow;
  reviewer: ReviewerRow;
  /** The files that await the reviewer's decision. */
  files: CoveredVersion[];
  artwork: MailBlock | null;
  url: string;
}

function getWording(content: RequestContent): { subject: string; introduction: string } {
  const { senderName, workspaceName, project } = content;
  const sender = senderName ? `${senderName} at ${workspaceName}` : workspaceName;
  switch (content.purpose) {
    case "invitation":
      return {
        subject: `Please review “${project.name}”`,
        introduction: `${sender} invites you to review a proof. Mark anything that should change, or approve it.`,
      };
    case "new_version":
      return {
        subject: content.files.some((file) => file.versionNumber > 1)
          ? `New version of “${project.name}”`
          : `New file in “${project.name}”`,
        introduction: `${workspaceName} has updated the proof, and it needs your decision.`,
      };
    case "reopened":
      return {
        subject: `Please review “${project.name}” again`,
        introduction: `${workspaceName} has reopened the review, so earlier decisions no longer count.`,
      };
    case "reminder":
      return {
        subject: `Reminder: “${project.name}” needs your decision`,
        introduction: `${workspaceName} is waiting for you to approve the proof or request changes. A comment alone doesn’t count as a decision.`,
      };
  }
}

function describeFiles({ files, project }: RequestContent): MailBlock | null {
  const facts = files
    .slice(0, MAX_LISTED_FILE_COUNT)
    .map((file) => ({ label: "File", value: `${file.assetTitle} (v${file.versionNumber})` }));
  if (files.length > facts.length) {
    facts.push({ label: "More files", value: String(files.length - facts.length) });
  }
  if (project.dueDate) {
    facts.push({ label: "Due", value: DUE_DATE_FORMAT.format(new Date(project.dueDate)) });
  }
  return facts.length > 0 ? { type: "facts", facts } : null;
}

/** The subject and body of a mail that asks a reviewer for a decision. */
export function buildRequestMessage(content: RequestContent): {
  subject: string;
  blocks: MailBlock[];
} {
  const { purpose, reviewer, senderName, workspaceName, url } = content;
  const { subject, introduction } = getWording(content);
  const message = purpose === "invitation" ? reviewer.invitationMessage : null;
  const linkAdvice = reviewer.invitedAt
    ? " The link is personal, so don’t forward it: whoever opens it can decide in your name."
    : "";
  const blocks: (MailBlock | null)[] = [
    { type: "heading", text: subject },
    { type: "paragraph", text: introduction },
    message ? { type: "quote", author: senderName ?? workspaceName, text: message } : null,
    content.artwork,
    { type: "button", label: "Open the proof", url },
    describeFiles(content),
    {
      type: "footer",
      text: `Leave feedback on the proof, not in a reply to this e-mail.${linkAdvice}`,
    },
  ];
  return { subject, blocks: compact(blocks) };
}
