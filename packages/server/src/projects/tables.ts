import type { Project } from "@cropmark/contract/projects/schemas";

export interface ProjectRow extends Project {
  rank: string;
  stageIdBeforeApproval: string | null;
  reopenedSequence: number;
}

declare module "knex/types/tables" {
  interface Tables {
    projects: ProjectRow;
  }
}
