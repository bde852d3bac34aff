import { type Decision, decisionKindSchema } from "@cropmark/contract/approvals/schemas";
import { t } from "i18next";

/** Returns a line such as "Approved by Rita Vale" for each kind of decision on `versionId`. */
export function describeDeciders(decisions: Decision[], versionId: string): string[] {
  return decisionKindSchema.options.flatMap((kind) => {
    const names = decisions
      .filter((decision) => decision.versionId === versionId && decision.kind === kind)
      .map(({ reviewerName: name, confirmation }) =>
        confirmation === "none" ? t("approvals.sheet.unconfirmedName", { name }) : name,
      )
      .join(", ");
    return names ? [t(`approvals.sheet.otherDecisions.${kind}`, { names })] : [];
  });
}
