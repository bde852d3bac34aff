import type { Reviewer } from "@cropmark/contract/approvals/schemas";
import { compact } from "es-toolkit/array";
import { t } from "i18next";
import { formatRelativeTime } from "@/i18n/format";

function formatTimeInSentence(timestamp: string): string {
  const time = formatRelativeTime(timestamp);
  return time === t("common.time.now") ? t("approvals.reviewers.justNow") : time;
}

export function hasMailFailed({ lastMail }: Reviewer): boolean {
  return lastMail?.state === "failed" || lastMail?.state === "retrying";
}

export function describeMail({ lastMail, invitedAt }: Reviewer): string | null {
  if (!lastMail) return invitedAt ? t("approvals.reviewers.notMailed") : null;
  return t(`approvals.reviewers.mailState.${lastMail.state}`, {
    mail: t(`approvals.reviewers.mailPurpose.${lastMail.purpose}`),
    time: formatTimeInSentence(lastMail.createdAt),
  });
}

function describeVisit({ openedAt, userId, lastMail }: Reviewer): string | null {
  if (openedAt) return t("approvals.reviewers.opened", { time: formatTimeInSentence(openedAt) });
  // Members open the proof from their account, which is not tracked.
  return lastMail?.state === "sent" && !userId ? t("approvals.reviewers.notOpened") : null;
}

/** How far a reviewer has come, one fact a line. A failed mail is shown separately. */
export function describeProgress(reviewer: Reviewer): string {
  const { state, decidedAt, isConfirmed, isRequired, approvedFileCount: count } = reviewer;
  const isUndecided = state === "undecided";
  const hasDecided = decidedAt !== null || reviewer.invitedAt === null;
  return compact([
    isUndecided && count > 0 && t("approvals.reviewers.approvedFiles", { count }),
    isUndecided && !hasMailFailed(reviewer) && describeMail(reviewer),
    decidedAt
      ? t("approvals.reviewers.decided", { time: formatTimeInSentence(decidedAt) })
      : describeVisit(reviewer),
    hasDecided && t(`approvals.reviewers.${isConfirmed ? "confirmed" : "unconfirmed"}`),
    !isRequired && !isUndecided && t("approvals.reviewers.notRequired"),
  ]).join("\n");
}

export function describeReview(reviewers: Reviewer[]): string {
  const required = reviewers.filter((reviewer) => reviewer.isRequired);
  return t("approvals.reviewers.progress", {
    approvedCount: required.filter((reviewer) => reviewer.state === "approved").length,
    requiredCount: required.length,
  });
}
