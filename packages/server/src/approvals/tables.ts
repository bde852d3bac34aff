import type { Decision } from "@cropmark/contract/approvals/schemas";

export interface DecisionRow extends Omit<Decision, "outdated" | "outdatedReason"> {
  deciderId: string;
  reviewerEmail: string;
  sequence: number;
}

declare module "knex/types/tables" {
  interface Tables {
    decisions: DecisionRow;
  }
}
