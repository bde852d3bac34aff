import type { Decision } from "@cropmark/contract/approvals/schemas";

export interface DecisionRow extends Omit<Decision, "outdated" | "outdatedReason"> {
  reviewerEmail: string;
  sequence: number;
}

declare module "knex/types/tables" {
  interface Tables {
    decisions: DecisionRow;
  }
}
