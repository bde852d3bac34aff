import type { Knex } from "knex";

export async function up(knex: Knex): Promise<void> {
  await knex.raw(`
    -- @socket.io/postgres-adapter defines these columns.
    create table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz not null default now(),
      payload bytea not null
    );

    -- rate-limiter-flexible defines these columns and their order.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table worker_heartbeats (
      worker_id text primary key,
      seen_at timestamptz not null default now()
    );

    create table outgoing_mails (
      id uuid primary key,
      encrypted_message text,
      state text not null default 'queued' check (state in ('queued', 'sent', 'failed')),
      last_error text,
      created_at timestamptz not null default now(),
      sent_at timestamptz
    );
  `);
}

export async function down(knex: Knex): Promise<void> {
  await knex.raw(
    "drop table outgoing_mails, worker_heartbeats, rate_limits, socket_io_attachments",
  );
}
