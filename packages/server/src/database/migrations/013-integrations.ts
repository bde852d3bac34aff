import type { Knex } from "knex";
import { addCreationTimeColumn, addInstantColumn } from "../columns.ts";

const PROGRESS_STATES = ["queued", "succeeded", "failed"];

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable("integrations", (table) => {
    table.uuid("id").primary();
    table.uuid("workspaceId").notNullable().references("workspaces.id").index();
    table.uuid("apiKeyId").references("integrations.id");
    table.enum("kind", ["chat", "store", "automation", "api_key"]).notNullable();
    table.text("name").notNullable();
    table.text("encryptedSetup");
    table.text("tokenHash").unique();
    table.boolean("canWrite").notNullable().defaultTo(false);
    table.boolean("active").notNullable().defaultTo(true);
    table.text("lastError");
    addInstantColumn(table, "lastUsedAt");
    addInstantColumn(table, "pausedUntil");
    addCreationTimeColumn(table);
  });

  await knex.schema.createTable("deliveries", (table) => {
    table.uuid("id").primary();
    table.specificType("sequence", "bigint generated always as identity");
    // No foreign key: its check would lock the integration's row for every order in a burst.
    table.uuid("integrationId").notNullable();
    table.enum("direction", ["in", "out"]).notNullable();
    table.text("topic").notNullable();
    table.text("summary");
    table.text("deduplicationKey");
    table.text("encryptedPayload").notNullable();
    table.enum("state", PROGRESS_STATES).notNullable().defaultTo("queued");
    table.integer("attemptCount").notNullable().defaultTo(0);
    table.text("lastError");
    // Unrounded, so that it is never later than the run time of the job queued with it.
    table.specificType("nextAttemptAt", "timestamptz not null default now()");
    addCreationTimeColumn(table);
    table.unique(["integrationId", "deduplicationKey"]);
    table.index(["integrationId", "sequence"]);
    table.index(["integrationId", "direction", "sequence"], "deliveries_queued", {
      predicate: knex.whereRaw("state = 'queued'"),
    });
  });

  // Ciphertext does not compress, so PostgreSQL need not try.
  await knex.raw("alter table deliveries alter column encrypted_payload set storage external");

  await knex.schema.createTable("storeOrders", (table) => {
    table.uuid("projectId").primary().references("projects.id");
    table.uuid("integrationId").notNullable().references("integrations.id");
    table.text("externalId");
    table.bigInteger("revision").notNullable();
    table.text("name").notNullable();
    table.text("description").notNullable();
    table.text("personalisation").notNullable();
    table.text("customerEmail");
    table.boolean("isCancelled").notNullable();
    table.text("reportedNote");
    table.index(["integrationId", "externalId"]);
  });

  await knex.schema.createTable("importedFiles", (table) => {
    table.uuid("projectId").notNullable().references("projects.id");
    table.text("sourceKey").notNullable();
    table.uuid("integrationId").notNullable().references("integrations.id");
    table.uuid("deliveryId").notNullable();
    table.text("encryptedSource").notNullable();
    table.enum("state", PROGRESS_STATES).notNullable();
    table.uuid("versionId").references("versions.id");
    table.text("importedUrlHash");
    table.primary(["projectId", "sourceKey"]);
  });

  await knex.schema.createTable("pendingProofs", (table) => {
    table.uuid("projectId").primary().references("projects.id");
  });

  await knex.schema.createTable("urlUploads", (table) => {
    table.uuid("id").primary();
    table.uuid("projectId").notNullable().references("projects.id");
    table.text("encryptedRequest").notNullable();
    table.enum("state", PROGRESS_STATES).notNullable().defaultTo("queued");
    table.uuid("versionId").references("versions.id");
    table.text("error");
    addCreationTimeColumn(table);
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw(
    "drop table url_uploads, pending_proofs, imported_files, store_orders, deliveries, integrations",
  );
}
