import type { IntegrationInput, IntegrationKind } from "@cropmark/contract/integrations/configs";
import type { Knex } from "knex";
import type { IntegrationCaller } from "../../access/callers.ts";
import { runBatched } from "../../database/batched-query.ts";
import { requireRow } from "../../database/rows.ts";
import type { Services } from "../../services.ts";
import type { IntegrationRow } from "../tables.ts";

/** The content of `encryptedSetup`. */
export type Setup = IntegrationInput & {
  /** Signs an outgoing automation's webhooks. */
  signingSecret?: string;
  /** The masked form of a token that is stored only as a hash. */
  tokenHint?: string;
};

/** An integration that has not been revoked, with its secrets decrypted. */
export type Connection<Kind extends IntegrationKind = IntegrationKind> = Omit<
  IntegrationRow,
  "kind"
> &
  Extract<Setup, { kind: Kind }>;

export interface ConnectionRow extends IntegrationRow {
  encryptedSetup: string;
}

export function queryConnections(
  database: Knex,
  filter: Partial<ConnectionRow>,
): Knex.QueryBuilder<ConnectionRow, ConnectionRow[]> {
  return database<ConnectionRow>("integrations")
    .where(filter)
    .whereNotNull("encryptedSetup")
    .select<ConnectionRow[]>();
}

export function decryptConnection({ cipher }: Services, row: ConnectionRow): Connection {
  const setup: Setup = JSON.parse(cipher.decrypt(row.encryptedSetup));
  return { ...row, ...setup };
}

export async function findConnections(
  services: Services,
  filter: Partial<ConnectionRow>,
): Promise<Connection[]> {
  // Prepared, because it runs for every event and every incoming webhook.
  const name = `connections:${Object.keys(filter).join()}`;
  const rows = await queryConnections(services.database, filter).options({ name });
  return rows.map((row) => decryptConnection(services, row));
}

export async function loadConnection(
  services: Services,
  filter: Partial<ConnectionRow>,
): Promise<Connection> {
  return requireRow(await findConnections(services, filter));
}

/** Batched, because a store sends its webhooks in bursts. */
export async function loadActiveConnection(services: Services, id: string): Promise<Connection> {
  const rows = await runBatched<ConnectionRow>(services.database, {
    name: "loadActiveConnection",
    keyColumns: "id uuid",
    sql: "select * from integrations where id = key.id and active and encrypted_setup is not null",
    key: { id },
  });
  return decryptConnection(services, requireRow(rows));
}

export function toCaller({ id, name, workspaceId, canWrite }: IntegrationRow): IntegrationCaller {
  return { kind: "integration", id, name, workspaceId, canWrite };
}

/** Switches a disabled integration back on, but never a revoked one. */
export async function reactivateConnection(database: Knex, id: string): Promise<void> {
  await queryConnections(database, { id }).update({ active: true });
}
