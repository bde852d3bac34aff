import type { Knex } from "knex";
import type pg from "pg";
import { migrateJobSchema } from "../jobs/runner.ts";
import * as plumbing from "./migrations/001-plumbing.ts";
import * as accounts from "./migrations/002-accounts.ts";
import * as workspaces from "./migrations/003-workspaces.ts";
import * as projects from "./migrations/004-projects.ts";
import * as activity from "./migrations/005-activity.ts";
import * as files from "./migrations/006-files.ts";
import * as sharing from "./migrations/007-sharing.ts";
import * as approvals from "./migrations/008-approvals.ts";
import * as feedback from "./migrations/009-feedback.ts";
import * as notifications from "./migrations/010-notifications.ts";
import * as push from "./migrations/011-push.ts";
import * as reports from "./migrations/012-reports.ts";
import * as integrations from "./migrations/013-integrations.ts";
import * as searchMaintenance from "./migrations/014-search-maintenance.ts";
import { resetRestoredTransactionIds } from "./restored-events.ts";

// Imported, not read from a directory, so that the production bundle contains them.
const MIGRATIONS: NamedMigration[] = [
  { name: "001-plumbing", ...plumbing },
  { name: "002-accounts", ...accounts },
  { name: "003-workspaces", ...workspaces },
  { name: "004-projects", ...projects },
  { name: "005-activity", ...activity },
  { name: "006-files", ...files },
  { name: "007-sharing", ...sharing },
  { name: "008-approvals", ...approvals },
  { name: "009-feedback", ...feedback },
  { name: "010-notifications", ...notifications },
  { name: "011-push", ...push },
  { name: "012-reports", ...reports },
  { name: "013-integrations", ...integrations },
  { name: "014-search-maintenance", ...searchMaintenance },
];

interface NamedMigration extends Knex.Migration {
  name: string;
}

const migrationSource: Knex.MigrationSource<NamedMigration> = {
  getMigrations: async () => MIGRATIONS,
  getMigrationName: (migration) => migration.name,
  getMigration: async (migration) => migration,
};

/** Applies pending migrations. Processes that start together wait on an advisory lock. */
export async function migrateDatabase(database: Knex, pool: pg.Pool): Promise<void> {
  await database.transaction(async (lockTransaction) => {
    await lockTransaction.raw("set local idle_in_transaction_session_timeout = 0");
    await lockTransaction.raw("select pg_advisory_xact_lock(hashtext('cropmark migrations'))");
    await migrateJobSchema(pool);
    await database.migrate.latest({ migrationSource });
    await resetRestoredTransactionIds(database);
  });
}
