import type { Project, ProjectStatus } from "@cropmark/contract/projects/schemas";

export interface ProjectRow extends Project {
  /** A decimal of arbitrary precision. A stage lists its highest rank first. */
  rank: string;
  searchText: string;
  /** Null unless the project is archived. */
  statusBeforeArchive: ProjectStatus | null;
  stageIdBeforeApproval: string | null;
  reopenedSequence: number;
}

declare module "knex/types/tables" {
  interface Tables {
    projects: ProjectRow;
  }
}
