import type { Report } from "@cropmark/contract/reports/schemas";

export interface ReportRow extends Omit<Report, "url" | "pageUrlTemplate"> {
  snapshot: string | null;
  storagePath: string | null;
}

declare module "knex/types/tables" {
  interface Tables {
    reports: ReportRow;
  }
}
