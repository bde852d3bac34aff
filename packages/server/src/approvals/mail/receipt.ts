import type { CoveredVersion } from "@cropmark/contract/approvals/events";
import { compact } from "es-toolkit";
import type { MailBlock } from "../../mail/blocks.ts";
import { composeMail } from "../../mail/layout.ts";
import { queueMail } from "../../mail/queue-mail.ts";
import { loadProject } from "../../projects/project-rows.ts";
import type { ReviewerRow } from "../../sharing/tables.ts";
import type { Write } from "../../writes/write.ts";
import type { DecisionRow } from "../tables.ts";
import { findReviewUrl } from "./review-url.ts";

const INSTANT_FORMAT = new Intl.DateTimeFormat("en-GB", {
  dateStyle: "long",
  timeStyle: "long",
  timeZone: "UTC",
});

interface Receipt {
  reviewer: ReviewerRow;
  decision: DecisionRow;
  versions: CoveredVersion[];
}

function describeVersion({ fileName, versionNumber, sha256 }: CoveredVersion): MailBlock {
  return {
    type: "facts",
    facts: [
      { label: "File", value: fileName },
      { label: "Version", value: `v${versionNumber}` },
      { label: "SHA-256", value: sha256 },
    ],
  };
}

export async function sendReceipt(
  write: Write,
  { reviewer, decision, versions }: Receipt,
): Promise<void> {
  const project = await loadProject(write.database, reviewer.projectId);
  const url = await findReviewUrl(write, { reviewer, versionId: decision.versionId });
  const action = decision.kind === "approved" ? "approved" : "requested changes to";
  const fileCount = versions.length === 1 ? "1 file" : `${versions.length} files`;
  const blocks: (MailBlock | null)[] = [
    { type: "heading", text: `You ${action} ${fileCount}` },
    {
      type: "facts",
      facts: [
        { label: "Project", value: project.name },
        { label: "Decided by", value: `${decision.reviewerName} (${decision.reviewerEmail})` },
        { label: "Recorded", value: INSTANT_FORMAT.format(new Date(decision.createdAt)) },
      ],
    },
    decision.note ? { type: "quote", author: "Your note", text: decision.note } : null,
    ...versions.map(describeVersion),
    url ? { type: "button", label: "Open the proof", url } : null,
    {
      type: "footer",
      text: "Keep this receipt: a SHA-256 fingerprint identifies one exact file. To change your decision, open the proof. Remove the link before you forward this e-mail.",
    },
  ];
  const subject = `Receipt: you ${action} ${fileCount} in “${project.name}”`;
  await queueMail(write, composeMail({ to: reviewer.email, subject, blocks: compact(blocks) }));
}
